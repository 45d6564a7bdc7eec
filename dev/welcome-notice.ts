import type { Core } from '@wontak/api/core';
import { notices } from '@wontak/api/db/schema/notices';
import { publishNoticeCommand } from '@wontak/api/features/notices/commands';

const welcome = [
  '--title-ko=원탁에 오신 것을 환영해요',
  '--body-ko=궁금한 종목을 하나 골라 보세요. AI 분석가 세 명이 토론하고, 사회자가 판단과 그 판단이 틀리는 조건까지 정리해 드려요.',
  '--title-en=Welcome to Wontak',
  '--body-en=Pick a stock you are curious about. Three AI analysts debate it, and the moderator closes with a judgment and what would prove it wrong.',
];

/** Only into a database that never had a notice, so that a snooze outlasts a restart. */
export async function publishWelcomeOnce(core: Core) {
  if (!(await core.db.$count(notices))) await publishNoticeCommand(core).run(welcome, () => {});
}
