const PER_LOOP_TURN = 4;

/**
 * Lets a few callers through on each turn of the event loop. Node accepts one connection a turn, and a query
 * takes a turn too, so hundreds of replies read on every turn would starve all other work. Behind this they
 * are read less often and in larger pieces as the process gets busier, and at once when it is idle.
 */
export function createTurnstile() {
  const queue: (() => void)[] = [];

  function admit() {
    for (const pass of queue.splice(0, PER_LOOP_TURN)) pass();
    if (queue.length) setImmediate(admit);
  }

  return () =>
    new Promise<void>((pass) => {
      if (queue.push(pass) === 1) setImmediate(admit);
    });
}
