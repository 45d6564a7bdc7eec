import type { Language, Words } from '@wontak/contracts/common';
import { html } from 'hono/html';
import type { Endpoint } from '../../http/endpoint';
import type { ProviderDeps } from './providers';
import { deadSocialSignIn } from './refusals';
import { CALLBACK_PATH, endVisit } from './social';

const wayBack: Words = { ko: '원탁으로 돌아가기', en: 'Back to Wontak' };

const unknownVisitPage = (language: Language, homeUrl: string) => html`
  <!doctype html>
  <html lang="${language}">
    <meta name="viewport" content="width=device-width" />
    <meta name="color-scheme" content="light dark" />
    <title>${wayBack[language]}</title>
    <body style="margin: 30vh 20px; font: 17px/1.5 system-ui; text-align: center; word-break: keep-all">
      <p>${deadSocialSignIn().toReply(language).error.message}</p>
      <a href="${homeUrl}">${wayBack[language]}</a>
    </body>
  </html>
`;

/** Where a provider sends the browser, with its answer in the query or in a posted form. */
export const callbackEndpoints = (deps: ProviderDeps) =>
  (['GET', 'POST'] as const).map((method): Endpoint => ({
    route: { method, path: CALLBACK_PATH, access: 'public' },
    async respond(context) {
      const { req } = context;
      const answer = new URLSearchParams(method === 'POST' ? await req.text() : new URL(req.url).search);
      const backToApp = await endVisit(deps, answer);
      context.header('Cache-Control', 'no-store');
      return backToApp
        ? context.redirect(backToApp, 303)
        : context.html(unknownVisitPage(context.var.language, deps.settings.PUBLIC_URL), 400);
    },
  }));
