/** Settles when `promise` does, or resolves at the epoch time `deadlineAt` if that is earlier. */
export function waitWithDeadline(promise: Promise<unknown>, deadlineAt: number): Promise<unknown> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, Math.max(0, deadlineAt - Date.now()));
    void promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
