import { emptySnapshot } from '@wontak/rules/weights';
import { accountFeature } from './features/account/feature';
import { conversationsFeature } from './features/conversations/feature';
import { debatesFeature } from './features/debates/feature';
import type { Feature } from './features/feature';
import { marketFeature } from './features/market/feature';
import { signInFeature } from './features/sign-in/feature';
import type { Services } from './services';

/** Jobs that are run together run in this order. */
export const listFeatures = (services: Services): Feature[] => [
  marketFeature(services),
  conversationsFeature(services),
  debatesFeature({ ...services, portfolioOf: async () => emptySnapshot(services.clock.now()) }),
  signInFeature(services),
  accountFeature(services),
];
