import { parseArgs } from 'node:util';
import { checkBundle } from './checkBundle';
import { COMMON_OPTIONS, createContext, runCommand } from './command';

runCommand(async () => {
  const { values } = parseArgs({
    options: { ...COMMON_OPTIONS, 'require-verified': { type: 'boolean', default: false } },
  });
  await checkBundle(createContext(values), { requireVerified: values['require-verified'] });
});
