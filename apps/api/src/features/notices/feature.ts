import { getNotice, snoozeNotice } from '@wontak/contracts/notices';
import type { Core } from '../../core';
import { endpoint } from '../../http/endpoint';
import type { Feature } from '../feature';
import { publishNoticeCommand, withdrawNoticeCommand } from './commands';
import { readNotice, snooze } from './notices';

export const noticesFeature = (core: Core): Feature => ({
  endpoints: [
    endpoint(getNotice, async ({ userId }) => ({ notice: await readNotice(core.db, userId) })),
    endpoint(snoozeNotice, (call) => snooze(core, call)),
  ],
  commands: [publishNoticeCommand(core), withdrawNoticeCommand(core)],
});
