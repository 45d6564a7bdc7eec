/** Calls back when another tab has changed the storage, and returns the way to stop. A phone runs the app once. */
export const watchOtherTabs =
  (_onChange: () => void): (() => void) =>
  () =>
    undefined;
