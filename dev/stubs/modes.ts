/**
 * - `stopped` drops the connection of every app request.
 * - `slow` delays a search for longer than the app's timeout.
 * - `partial` makes the clinician register fail, which only the care path uses.
 * - `newerBundle` and `malformedBundle` publish a higher bundle version, valid or not.
 */
export const STUB_MODES = ['normal', 'stopped', 'slow', 'partial', 'newerBundle', 'malformedBundle'] as const;
export type StubMode = (typeof STUB_MODES)[number];
