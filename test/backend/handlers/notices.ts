import { getNotice, snoozeNotice } from '@wontak/contracts/notices';
import { handle } from '../handle';

export const noticeHandlers = [
  handle(getNotice, ({ notice }) => ({ notice })),
  handle(snoozeNotice, ({ notice, user }, { body }) => {
    if (notice?.version === body.version) notice.snoozedUntil = user.noticeSnoozeUntil = body.until;
  }),
];
