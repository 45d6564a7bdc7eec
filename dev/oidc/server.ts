import type { Language } from '@wontak/contracts/common';
import { Hono, type Context } from 'hono';
import { createIssuer } from './issuer';
import { CLIENT_ID, manners } from './manners';
import { choicePage, formPostPage } from './page';
import { newcomer, sampleInvestor } from './people';

export interface InvestorSetup {
  hasDebates: boolean;
  prepare(provider: string, language: Language): Promise<unknown>;
}

const offered: Record<string, typeof newcomer> = { investor: sampleInvestor, newcomer };

const languageOf = ({ req }: Context): Language =>
  req.header('Accept-Language')?.startsWith('ko') ? 'ko' : 'en';

/** Kakao, Apple and Google, each an issuer under `url`, with a page that offers two test identities. */
export function createOidcStandIn(url: string) {
  let isDown = false;
  let investor: InvestorSetup | undefined;
  const issuers = new Map<string, ReturnType<typeof createIssuer>>();
  const settings: Record<string, string> = { OIDC_PROVIDERS: Object.keys(manners).join() };
  const app = new Hono().use(async (context, next) =>
    isDown ? context.text('Service unavailable', 503) : next(),
  );

  for (const [id, manner] of Object.entries(manners)) {
    const ISSUER = `${url}/${id}`;
    const issuer = createIssuer(ISSUER, manner);
    const own = { ISSUER, CLIENT_ID, ...manner.settings(ISSUER) };
    for (const [name, value] of Object.entries(own)) settings[`OIDC_${id.toUpperCase()}_${name}`] = value;
    issuers.set(id, issuer);

    app.route(`/${id}`, issuer.app);
    app.get(`/${id}/authorize`, (context) =>
      context.html(choicePage(own.LABEL, languageOf(context), investor?.hasDebates)),
    );
    app.post(`/${id}/authorize`, async (context) => {
      const language = languageOf(context);
      const { choice } = await context.req.parseBody();
      if (choice === 'investor') await investor?.prepare(id, language);
      const person = offered[String(choice)]?.(language);
      const answer = await issuer.answer(new URL(context.req.url).searchParams, person);
      return answer.form
        ? context.html(formPostPage(answer.url, answer.form))
        : context.redirect(answer.url, 303);
    });
  }

  return {
    app,
    settings,
    issuer(id: string) {
      const issuer = issuers.get(id);
      if (!issuer) throw new Error(`There is no stand-in for ${id}`);
      return issuer;
    },
    offerInvestor(setup: InvestorSetup) {
      investor = setup;
    },
    setDown(down: boolean) {
      isDown = down;
    },
    stop: () => Promise.all([...issuers.values()].map((issuer) => issuer.stop())),
  };
}

export type OidcStandIn = ReturnType<typeof createOidcStandIn>;
