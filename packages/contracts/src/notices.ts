import { z } from 'zod';
import { Instant, Language, typedText } from './common';
import { defineRoute } from './route';

export const SNOOZE_DAYS = 7;

/** Both languages travel together, so that a saved notice follows a change of language. */
export const NoticeWords = z.object({
  title: z.record(Language, typedText(60).min(1)),
  body: z.record(Language, typedText(1000).min(1)),
});
export type NoticeWords = z.infer<typeof NoticeWords>;

export const Notice = NoticeWords.extend({
  version: z.int32(),
  publishedAt: Instant,
  /** The reader's snooze of this version. The app compares it with the device's clock. */
  snoozedUntil: Instant.nullable(),
});
export type Notice = z.infer<typeof Notice>;

export const getNotice = defineRoute({
  method: 'GET',
  path: '/notice',
  reply: z.object({ notice: Notice.nullable() }),
});

/** `until` is by the device's clock; left out, it is seven days by the server's. An old version is ignored. */
export const snoozeNotice = defineRoute({
  method: 'PUT',
  path: '/notice/snooze',
  body: z.object({ version: Notice.shape.version, until: Instant.optional() }),
});
