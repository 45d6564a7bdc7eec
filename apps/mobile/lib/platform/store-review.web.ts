import type * as Native from './store-review';

export const askForReview: typeof Native.askForReview = async () => false;
