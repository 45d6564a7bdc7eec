import { accountFeature } from './features/account/feature';
import { alertsFeature } from './features/alerts/feature';
import { analysesFeature } from './features/analyses/feature';
import { brokersFeature } from './features/brokers/feature';
import { conversationsFeature } from './features/conversations/feature';
import { debatesFeature } from './features/debates/feature';
import { dividendsFeature } from './features/dividends/feature';
import type { Feature } from './features/feature';
import { followUpFeature } from './features/follow-up/feature';
import { marketFeature } from './features/market/feature';
import { membershipFeature } from './features/membership/feature';
import { noticesFeature } from './features/notices/feature';
import { photoFeature } from './features/photo/feature';
import { portfolioFeature } from './features/portfolio/feature';
import { readSnapshot } from './features/portfolio/read-portfolio';
import { signInFeature } from './features/sign-in/feature';
import { revokeProviderTokens } from './features/sign-in/provider-tokens';
import { splitsFeature } from './features/splits/feature';
import { watchlistFeature } from './features/watchlist/feature';
import { stockDetailFeature } from './features/stock-detail/feature';
import type { Services } from './services';

/** Jobs that are run together run in this order. */
export const listFeatures = (services: Services): Feature[] => [
  marketFeature(services),
  alertsFeature(services),
  membershipFeature(services),
  portfolioFeature(services),
  splitsFeature(services),
  photoFeature(services),
  brokersFeature(services),
  watchlistFeature(services),
  dividendsFeature(services),
  conversationsFeature(services),
  stockDetailFeature(services),
  debatesFeature({ ...services, portfolioOf: (userId) => readSnapshot(services, userId) }),
  analysesFeature(services),
  followUpFeature(services),
  signInFeature(services),
  accountFeature({ ...services, revokeProviderTokens: (userId) => revokeProviderTokens(services, userId) }),
  noticesFeature(services),
];
