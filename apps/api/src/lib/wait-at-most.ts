/** Waits for the work, but no longer than `ms`. The work itself carries on. */
export async function waitAtMost(ms: number, work: Promise<unknown>) {
  let timer: NodeJS.Timeout | undefined;
  const timeUp = new Promise((resolve) => (timer = setTimeout(resolve, ms)));
  await Promise.race([work, timeUp]).finally(() => clearTimeout(timer));
}
