import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';
import { COMMON_OPTIONS, createContext, runCommand } from './command';
import { verifyBundle } from './verifyBundle';

runCommand(async () => {
  const { values } = parseArgs({ options: { ...COMMON_OPTIONS, id: { type: 'string', multiple: true } } });
  const terminal = createInterface({ input: process.stdin });
  // Unlike `question`, the iterator keeps lines that arrive early and ends when the input closes.
  const inputLines = terminal[Symbol.asyncIterator]();

  async function readInput(question: string): Promise<string | null> {
    process.stdout.write(question);
    const result = await inputLines.next();
    return result.done ? null : result.value;
  }

  try {
    await verifyBundle(createContext(values), { lineIds: values.id ?? [], readInput });
  } finally {
    terminal.close();
  }
});
