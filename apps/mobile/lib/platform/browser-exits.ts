/**
 * Guards the ways out that the router never hears of, until the result is called: a browser's Back calls `onBack`
 * instead, and closing or reloading the page asks first. A phone has none.
 */
export const guardBrowserExits =
  (_onBack: () => void): (() => void) =>
  () =>
    undefined;
