import { Instant } from '@wontak/contracts/common';
import { getNotice, snoozeNotice } from '@wontak/contracts/notices';
import { defineEditable } from '../offline/define-editable';

export const currentNotice = defineEditable(getNotice, ({ notice }) => notice);

export const hideNotice = currentNotice.defineEdit(snoozeNotice, {
  change: snoozeNotice.body.extend({ until: Instant }),
  request: (body) => ({ body }),
  apply: (notice, { version, until }) =>
    notice?.version === version ? { ...notice, snoozedUntil: until } : notice,
  subject: (language, _, notice) => notice?.title[language] ?? '',
});
