import {
  deleteConversation,
  getConversation,
  listConversations,
  sendReceipt,
  type Conversation,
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

const isGoing = ({ status }: Pick<Conversation, 'status'>) => status === 'running';

export const conversationsFeature = (core: Core & { runs: Runs }): Feature => ({
  // A read that finds a run going sweeps it, so that nobody is shown a dead process's run as still going.
  endpoints: [
    endpoint(listConversations, async ({ userId, query }) => {
      const read = () => listHistory(core.db, userId, query);
      const page = await read();
      const swept = page.items.some(isGoing) && (await failOrphans(core, eq(conversations.userId, userId)));
      return swept ? read() : page;
    }),
    endpoint(getConversation, async ({ userId, params }) => {
      const read = () => readConversation(core.db, userId, params.id);
      const conversation = await read();
      const swept = isGoing(conversation) && (await failOrphans(core, ownConversation(userId, params.id)));
      return swept ? read() : conversation;
    }),
    endpoint(deleteConversation, ({ userId, params }) => removeConversation(core, userId, params.id)),
    endpoint(sendReceipt, ({ userId, params }) => core.runs.takeReceipt(userId, params.id)),
  ],
  jobs: [
    {
      name: 'fail-orphaned-conversations',
      cron: '* * * * *',
      atStart: true,
      run: async () => void (await failOrphans(core)),
    },
    { name: 'forget-old-abandonments', cron: '23 18 * * *', run: () => forgetOldAbandonments(core) },
  ],
});
