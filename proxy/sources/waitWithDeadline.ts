/** Resolves when `promise` does or at the epoch time `deadlineAt`, whichever is first. */
export async function waitWithDeadline(promise: Promise<unknown>, deadlineAt: number): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const deadline = new Promise((resolve) => {
    timer = setTimeout(resolve, Math.max(0, deadlineAt - Date.now()));
  });
  try {
    await Promise.race([promise, deadline]);
  } finally {
    clearTimeout(timer);
  }
}
