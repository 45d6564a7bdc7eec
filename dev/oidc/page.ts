import type { Language } from '@wontak/contracts/common';
import { html } from 'hono/html';

const words = {
  mark: { ko: '개발용 로그인', en: 'stand-in' },
  title: { ko: '테스트 계정을 골라 주세요', en: 'Choose a test identity' },
  subtitle: { ko: '실제 계정에는 연결되지 않아요.', en: 'No real account is involved.' },
  investor: { ko: 'Pro 투자자', en: 'Pro investor' },
  withDebates: {
    ko: '보유 종목, 지난 토론, 관심 종목, 알림과 포인트가 채워져 있어요.',
    en: 'Comes with holdings, past debates, a watchlist, alerts and points.',
  },
  withoutDebates: {
    ko: '보유 종목, 관심 종목, 알림과 포인트가 채워져 있어요. 실제 모델의 토큰을 쓰지 않도록 토론은 비워 뒀어요.',
    en: 'Comes with holdings, a watchlist, alerts and points. No debates: they would spend your model’s tokens.',
  },
  newcomer: { ko: '새 계정', en: 'New account' },
  empty: {
    ko: '고를 때마다 빈 계정으로 처음부터 시작해요.',
    en: 'Starts empty, and is a new one each time.',
  },
  cancel: { ko: '취소', en: 'Cancel' },
  wait: { ko: '계정을 준비하고 있어요…', en: 'Getting the account ready…' },
};

const style = html`<style>
  :root {
    color-scheme: light dark;
    --page: #f5f5f7;
    --card: #fff;
    --line: #3c3c4324;
    --ink: #111113;
    --muted: #62626a;
    --accent: #3d62ad;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #0b0c0f;
      --card: #18191d;
      --line: #ffffff1f;
      --ink: #fff;
      --muted: #a0a0a8;
      --accent: #8aa9e6;
    }
  }
  body {
    display: grid;
    place-items: center;
    min-height: 100dvh;
    margin: 0;
    background: var(--page);
    color: var(--ink);
    font: 15px/22px system-ui;
    word-break: keep-all;
  }
  form {
    display: grid;
    gap: 12px;
    max-width: 400px;
    padding: 20px;
    text-align: center;
  }
  h1 {
    margin: 14px 0 4px;
    font-size: 22px;
    line-height: 30px;
  }
  p {
    min-height: 22px;
    margin: 0 0 12px;
    color: var(--muted);
  }
  mark,
  i {
    border-radius: 99px;
    background: color-mix(in srgb, var(--accent) 11%, var(--card));
    color: var(--accent);
    font: 600 13px system-ui;
  }
  mark {
    padding: 5px 12px;
  }
  i {
    display: grid;
    flex: none;
    place-items: center;
    width: 44px;
    height: 44px;
  }
  button {
    min-height: 44px;
    border: 0;
    background: none;
    color: var(--muted);
    font: inherit;
    cursor: pointer;
  }
  .identity {
    display: flex;
    align-items: center;
    gap: 14px;
    padding: 16px;
    border: 1px solid var(--line);
    border-radius: 20px;
    background: var(--card);
    font-size: 13px;
    line-height: 18px;
    text-align: left;
  }
  .identity:hover {
    border-color: var(--accent);
  }
  b {
    display: block;
    color: var(--ink);
    font-size: 17px;
    line-height: 26px;
  }
</style>`;

export function choicePage(label: string, language: Language, hasDebates?: boolean) {
  const t = (key: keyof typeof words) => words[key][language];
  const identity = (choice: 'investor' | 'newcomer', tier: string, about: keyof typeof words) => html`
    <button class="identity" name="choice" value="${choice}">
      <i aria-hidden="true">${tier}</i><span><b>${t(choice)}</b>${t(about)}</span>
    </button>
  `;
  return html`
    <!doctype html>
    <html lang="${language}">
      <meta name="viewport" content="width=device-width" />
      <link rel="icon" href="data:," />
      <title>${t('title')}</title>
      ${style}
      <form method="post" onsubmit="wait.hidden = event.submitter.value === 'cancel'">
        <header>
          <mark>${label} ${t('mark')}</mark>
          <h1>${t('title')}</h1>
          <p>${t('subtitle')}</p>
        </header>
        ${identity('investor', 'Pro', hasDebates ? 'withDebates' : 'withoutDebates')}
        ${identity('newcomer', 'Free', 'empty')}
        <button name="choice" value="cancel">${t('cancel')}</button>
        <p role="status"><span id="wait" hidden>${t('wait')}</span></p>
      </form>
    </html>
  `;
}

export const formPostPage = (action: string, fields: URLSearchParams) => html`
  <!doctype html>
  <meta name="color-scheme" content="light dark" />
  <link rel="icon" href="data:," />
  <body onload="document.forms[0].submit()">
    <form method="post" action="${action}">
      ${[...fields].map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`)}
    </form>
  </body>
`;
