import type { CommandContext } from './command';
import { readContent } from './content';
import { assertNoFaults, findWarnings, formatWarning } from './contentCheck';
import { ContentError } from './contentError';

/** Rejects with a `ContentError` on a fault and, when `requireVerified` is set, on a warning that blocks a release. */
export async function checkBundle(
  { contentDirectory, now, print }: CommandContext,
  { requireVerified }: { requireVerified: boolean },
): Promise<void> {
  const content = await readContent(contentDirectory);
  assertNoFaults(content);
  const warnings = findWarnings(content, now);
  warnings.map(formatWarning).forEach((message) => print(message));

  const blockingWarnings = warnings.filter(({ blocksRelease }) => requireVerified && blocksRelease);
  if (blockingWarnings.length > 0) {
    throw new ContentError(blockingWarnings.map(({ title }) => `Not ready for release: ${title}`));
  }
  print(`Version ${content.bundle.version} has ${content.bundle.lines.length} lines and no faults.`);
}
