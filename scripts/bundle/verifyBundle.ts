import type { CommandContext } from './command';
import { readContent, writeContent } from './content';
import { ContentError } from './contentError';
import {
  isVerificationExpired,
  listVerifiedDetails,
  resetEditedLines,
  setVerificationStatus,
} from './verification';
import { getLineText } from '@/domain/lines/bundle';
import type { CrisisLine } from '@/domain/lines/crisisLine';

const ANSWERS = ['yes', 'no', 'skip', 'quit'] as const;
type Answer = (typeof ANSWERS)[number];

interface VerifyOptions {
  /** When empty, selects each line that is unverified or whose verification has expired. */
  lineIds: string[];
  /** Shows `question` and returns the typed text, or null at the end of input. */
  readInput: (question: string) => Promise<string | null>;
}

function selectLines(lines: CrisisLine[], lineIds: string[], now: Date): CrisisLine[] {
  const unknownIds = lineIds.filter((id) => !lines.some((line) => line.id === id));
  if (unknownIds.length > 0) {
    throw new ContentError(unknownIds.map((id) => `--id: no line has id "${id}"`));
  }
  return lineIds.length > 0
    ? lines.filter((line) => lineIds.includes(line.id))
    : lines.filter((line) => line.verificationStatus === 'unverified' || isVerificationExpired(line, now));
}

/** Repeats `question` until the input is an answer or its first letter, so that Enter alone confirms nothing. */
async function readAnswer(question: string, readInput: VerifyOptions['readInput']): Promise<Answer> {
  const input = ((await readInput(`  ${question}  [y/n/s/q] `)) ?? 'quit').trim().toLowerCase();
  return ANSWERS.find((answer) => input === answer || input === answer[0]) ?? readAnswer(question, readInput);
}

/** Returns `yes` when the person confirms every detail of `line`, else their first other answer. */
async function confirmLine(line: CrisisLine, readInput: VerifyOptions['readInput']): Promise<Answer> {
  for (const detail of [`Official page: ${line.verifiedSourceUrl}`, ...listVerifiedDetails(line)]) {
    const answer = await readAnswer(detail, readInput);
    if (answer !== 'yes') {
      return answer;
    }
  }
  return 'yes';
}

/** Reads the files again before writing, so that edits made in an editor during the session are kept. */
async function saveStatus(
  { contentDirectory, now }: CommandContext,
  line: CrisisLine,
  status: CrisisLine['verificationStatus'],
): Promise<void> {
  const content = setVerificationStatus(await readContent(contentDirectory), line, status, now);
  await writeContent(contentDirectory, resetEditedLines(content, now));
}

/** Steps a person through the selected lines and saves the result of each one at once. */
export async function verifyBundle(
  context: CommandContext,
  { lineIds, readInput }: VerifyOptions,
): Promise<void> {
  const { contentDirectory, now, print } = context;
  const { bundle } = resetEditedLines(await readContent(contentDirectory), now);
  const lines = selectLines(bundle.lines, lineIds, now);
  let confirmedCount = 0;

  print('Open each official page and compare every detail with it. Never call, text or chat to test a line.');
  print('Type y if it matches, n if it does not, s to skip the line or q to quit.');
  for (const [index, line] of lines.entries()) {
    print(`\n${index + 1} of ${lines.length}: ${getLineText(bundle, line, 'en').name} (${line.id})`);
    const answer = await confirmLine(line, readInput);
    if (answer === 'quit') {
      break;
    }
    if (answer === 'yes') {
      await saveStatus(context, line, 'verified');
      confirmedCount += 1;
    }
    if (answer === 'no') {
      if (line.verificationStatus === 'verified') {
        await saveStatus(context, line, 'unverified');
      }
      print(`  Not verified. Correct the entry, then run: npm run bundle:verify -- --id ${line.id}`);
    }
  }
  print(`\nConfirmed ${confirmedCount} of ${lines.length} lines. Run bundle:publish to release any changes.`);
}
