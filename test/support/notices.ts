import { publishNoticeCommand } from '@wontak/api/features/notices/commands';

/** Through the operator's command. */
export const publishNotice = (stack, title) =>
  publishNoticeCommand(stack.api.services).run(
    [
      '--title-ko',
      '점검 안내',
      '--body-ko',
      '일요일 새벽에 잠시 멈춰요.',
      '--title-en',
      title,
      '--body-en',
      'We pause briefly on Sunday.',
    ],
    () => {},
  );
