import { parseArgs } from 'node:util';
import { COMMON_OPTIONS, createContext, runCommand } from './command';
import { publishBundle } from './publishBundle';

runCommand(async () => {
  const { values } = parseArgs({ options: COMMON_OPTIONS });
  await publishBundle(createContext(values));
});
