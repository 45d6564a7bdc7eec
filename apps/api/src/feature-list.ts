import { accountFeature } from './features/account/feature';
import type { Feature } from './features/feature';
import { marketFeature } from './features/market/feature';
import { signInFeature } from './features/sign-in/feature';
import type { Services } from './services';

/** Jobs that are run together run in this order. */
export const listFeatures = (services: Services): Feature[] => [
  marketFeature(services),
  signInFeature(services),
  accountFeature(services),
];
