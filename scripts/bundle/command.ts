import { ContentError } from './contentError';

/** The `parseArgs` options that every command accepts. */
export const COMMON_OPTIONS = { 'content-directory': { type: 'string', default: 'content' } } as const;

export interface CommandContext {
  contentDirectory: string;
  now: Date;
  print: (message: string) => void;
}

export function createContext(values: { 'content-directory': string }): CommandContext {
  return { contentDirectory: values['content-directory'], now: new Date(), print: console.log };
}

/** Runs `command`. On failure, prints the cause without a stack trace and sets exit code 1. */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    if (error instanceof ContentError) {
      console.error(`Faults (${error.faults.length}):`);
    }
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  });
}
