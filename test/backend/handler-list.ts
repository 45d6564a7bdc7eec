import { accountHandlers } from './handlers/account';
import { alertHandlers } from './handlers/alerts';
import { conversationHandlers } from './handlers/conversations';
import { debateHandlers } from './handlers/debates';
import { followUpHandlers } from './handlers/follow-up';
import { gardenHandlers } from './handlers/garden';
import { marketHandlers } from './handlers/market';
import { marketScreenHandlers } from './handlers/market-screens';
import { noticeHandlers } from './handlers/notices';
import { portfolioHandlers } from './handlers/portfolio';
import { signInHandlers } from './handlers/sign-in';
import { watchlistHandlers } from './handlers/watchlist';

export const handlers = [
  ...accountHandlers,
  ...alertHandlers,
  ...conversationHandlers,
  ...debateHandlers,
  ...followUpHandlers,
  ...gardenHandlers,
  ...marketHandlers,
  ...marketScreenHandlers,
  ...noticeHandlers,
  ...portfolioHandlers,
  ...signInHandlers,
  ...watchlistHandlers,
];
