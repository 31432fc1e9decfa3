/** A failure that the curator can fix. The commands print its faults without a stack trace. */
export class ContentError extends Error {
  constructor(readonly faults: string[]) {
    super(faults.join('\n'));
  }
}
