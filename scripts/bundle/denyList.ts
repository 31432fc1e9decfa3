const SUPERSEDED = 'superseded by 988';
const MISTYPED = 'a mistyped number that circulates online';
const COLORADO_LINE = "Colorado's line, merged into 988 in 2025";

/** Numbers that public listings still show but that must never be bundled, each with its reason. */
export const DENY_LIST = new Map([
  ['+18009312237', 'the NEDA helpline, closed in 2023'],
  ['+18444938255', COLORADO_LINE],
  ['38255', COLORADO_LINE],
  ['+18333907728', "North Carolina's former warm line"],
  ['+18002738255', SUPERSEDED],
  ['+18886289454', SUPERSEDED],
  ['+18007842433', SUPERSEDED],
  ['+18007994889', SUPERSEDED],
  ['+18003499049', MISTYPED],
  ['+18446534673', MISTYPED],
  ['+18004483838', MISTYPED],
  ['741471', MISTYPED],
]);
