import { startTestStack } from './stack';

/**
 * Lends one stack to test after test. A moved clock or price lives on in the market cache,
 * so a stack on which either was touched is replaced instead.
 */
export function createReusedStack(options) {
  let stack;
  let spoiled = false;

  function spoilOnUse(owner, methods) {
    for (const name of methods) {
      const method = owner[name];
      owner[name] = (...args) => {
        spoiled = true;
        return method(...args);
      };
    }
  }

  async function stop() {
    await stack?.stop();
    stack = undefined;
    spoiled = false;
  }

  return {
    async borrow() {
      if (stack) return stack;
      stack = await startTestStack(options);
      spoilOnUse(stack.clock, ['set', 'advance', 'advanceDays']);
      spoilOnUse(stack.standIns.kis, ['setQuote', 'split', 'fail', 'stall']);
      spoilOnUse(stack.standIns.inbox, ['setDown']);
      return stack;
    },
    async giveBack() {
      if (spoiled) return stop();
      stack.standIns.oidc.setDown(false);
      stack.standIns.toss.heal();
      stack.standIns.model.heal();
      stack.standIns.model.setPace({ chunkDelayMs: 0 });
    },
    stop,
  };
}
