import type { CommandContext } from './command';
import { calculateChecksum, readContent, writeContent } from './content';
import { assertNoFaults, findWarnings, formatWarning } from './contentCheck';
import { findMissingTranslations } from './translationRules';
import { findEditedLines, formatDate, resetEditedLines } from './verification';

/** Raises the version and writes the content files. On a fault, rejects with a `ContentError` and writes nothing. */
export async function publishBundle({ contentDirectory, now, print }: CommandContext): Promise<void> {
  const editedContent = await readContent(contentDirectory);
  const content = resetEditedLines(editedContent, now);
  // The manifest's version is the higher one after a curator restores an earlier bundle file.
  const version = Math.max(content.bundle.version, content.manifest.version) + 1;
  const bundle = { ...content.bundle, version, publishedAt: formatDate(now) };
  const state = {
    ...content.state,
    publishedChecksum: calculateChecksum(bundle),
    untranslatedKeys: [...findMissingTranslations(bundle).keys()],
  };
  const publishedContent = { ...content, bundle, manifest: { version }, state };

  assertNoFaults(publishedContent);
  await writeContent(contentDirectory, publishedContent);

  findWarnings(publishedContent, now)
    .map(formatWarning)
    .forEach((message) => print(message));
  for (const line of findEditedLines(editedContent)) {
    print(`${line.id} changed after it was verified, and is now marked unverified.`);
  }
  print(
    `Wrote version ${version}. Phones receive it after you commit it and the proxy is rebuilt and deployed.`,
  );
}
