import { accountHandlers } from './handlers/account';
import { conversationHandlers } from './handlers/conversations';
import { debateHandlers } from './handlers/debates';
import { marketHandlers } from './handlers/market';
import { portfolioHandlers } from './handlers/portfolio';
import { signInHandlers } from './handlers/sign-in';

export const handlers = [
  ...accountHandlers,
  ...conversationHandlers,
  ...debateHandlers,
  ...marketHandlers,
  ...portfolioHandlers,
  ...signInHandlers,
];
