import { NoticeWords } from '@wontak/contracts/notices';
import { parseArgs } from 'node:util';
import type { Command } from '../../commands/command';
import type { Core } from '../../core';
import { onlyRow } from '../../db/only-row';
import { notices } from '../../db/schema/notices';
import { isCurrent } from './notices';

function readWords(args: string[]) {
  const text = { type: 'string', default: '' } as const;
  const { values } = parseArgs({
    args,
    options: { 'title-ko': text, 'body-ko': text, 'title-en': text, 'body-en': text },
  });
  const words = NoticeWords.safeParse({
    title: { ko: values['title-ko'], en: values['title-en'] },
    body: { ko: values['body-ko'], en: values['body-en'] },
  });
  if (words.success) return words.data;
  const problems = words.error.issues.map(
    (issue) =>
      `--${issue.path.join('-')} ${issue.code === 'too_big' ? `is over ${issue.maximum} characters` : 'is missing'}`,
  );
  throw new Error(`Nothing was published:\n  ${problems.join('\n  ')}`);
}

export const publishNoticeCommand = ({ db, clock }: Core): Command => ({
  name: 'publish-notice',
  usage: '--title-ko <text> --body-ko <text> --title-en <text> --body-en <text>: replaces the notice on Home',
  async run(args, print) {
    const { version } = await db
      .insert(notices)
      .values({ words: readWords(args), publishedAt: clock.now() })
      .returning()
      .then(onlyRow);
    print(`Published notice ${version}. It also shows to those who hid the last one.`);
  },
});

export const withdrawNoticeCommand = ({ db, clock }: Core): Command => ({
  name: 'withdraw-notice',
  usage: '(no arguments): takes the notice off Home',
  async run(_, print) {
    const [withdrawn] = await db
      .update(notices)
      .set({ withdrawnAt: clock.now() })
      .where(isCurrent)
      .returning();
    print(withdrawn ? `Withdrew notice ${withdrawn.version}.` : 'No notice was showing.');
  },
});
