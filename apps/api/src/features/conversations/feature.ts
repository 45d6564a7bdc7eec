import {
  deleteConversation,
  getConversation,
  listConversations,
  sendReceipt,
} from '@wontak/contracts/conversations';
import { eq } from 'drizzle-orm';
import type { Core } from '../../core';
import { conversations } from '../../db/schema/conversations';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import { listHistory, ownConversation, readConversation, removeConversation } from './history';
import { forgetOldAbandonments } from './runs/abandonment';
import { failOrphans } from './runs/fail-runs';
import type { Runs } from './runs/runs';

export const conversationsFeature = (core: Core & { runs: Runs }): Feature => ({
  // Reads sweep their own records first, so that nobody is shown a dead process's run as still going.
  endpoints: [
    endpoint(listConversations, async ({ userId, query }) => {
      await failOrphans(core, eq(conversations.userId, userId));
      return listHistory(core.db, userId, query);
    }),
    endpoint(getConversation, async ({ userId, params }) => {
      await failOrphans(core, ownConversation(userId, params.id));
      return readConversation(core.db, userId, params.id);
    }),
    endpoint(deleteConversation, ({ userId, params }) => removeConversation(core, userId, params.id)),
    endpoint(sendReceipt, ({ userId, params }) => core.runs.takeReceipt(userId, params.id)),
  ],
  jobs: [
    { name: 'fail-orphaned-conversations', cron: '* * * * *', atStart: true, run: () => failOrphans(core) },
    { name: 'forget-old-abandonments', cron: '23 18 * * *', run: () => forgetOldAbandonments(core) },
  ],
});
