import { Hono, type Context } from 'hono';
import { proxy } from 'hono/proxy';
import type { MutableResponse, MutableToken, TokenRequestIncomingMessage } from 'oauth2-mock-server';
import type { Manner } from './manners';
import type { Person } from './people';

/** One provider's protocol: oauth2-mock-server, made to know its client and to tell people apart. */
export function createIssuer(url: string, manner: Manner) {
  /** By code, access token or refresh token. */
  const holders = new Map<unknown, Person | undefined>();
  const holderOfGrant = ({ body }: { body: { code?: string; refresh_token?: string } }) =>
    holders.get(body.code ?? body.refresh_token);
  const bearerOf = ({ req }: Context) => holders.get(req.header('Authorization')?.split(' ')[1]);
  /** The subjects that have been unlinked. */
  const revoked: string[] = [];

  async function startMock() {
    const { OAuth2Server } = await import('oauth2-mock-server');
    const server = new OAuth2Server();
    server.issuer.url = url;
    server.service
      .on('beforeTokenSigning', ({ payload }: MutableToken, request: TokenRequestIncomingMessage) => {
        const person = holderOfGrant(request);
        if (person) Object.assign(payload, { sub: person.subject }, manner.idClaims(person), person.claims);
      })
      .on('beforeResponse', (reply: MutableResponse, request: TokenRequestIncomingMessage) => {
        const person = holderOfGrant(request);
        holders.delete(request.body.code);
        if (person && reply.body)
          holders.set(reply.body.access_token, person).set(reply.body.refresh_token, person);
        else Object.assign(reply, { statusCode: 400, body: { error: 'invalid_grant' } });
      });
    await Promise.all([server.issuer.keys.generate('RS256'), server.start(0, '127.0.0.1')]);
    return server;
  }

  // Started at first use: making a key takes a moment, and most stacks never need one.
  let mock: ReturnType<typeof startMock> | undefined;
  const atMock = async (path: string) =>
    `http://127.0.0.1:${(await (mock ??= startMock())).address().port}${path}`;

  function revoke(context: Context, person?: Person) {
    if (!person) return context.json({ error: 'invalid_token' }, 400);
    revoked.push(person.subject);
    return context.json({});
  }

  const app = new Hono()
    .on('POST', ['/token', '/revoke'], async (context, next) => {
      const secret = new URLSearchParams(await context.req.text()).get('client_secret') ?? '';
      return (await manner.acceptsSecret(secret, url))
        ? next()
        : context.json({ error: 'invalid_client' }, 401);
    })
    .post('/token', async ({ req }) =>
      proxy(await atMock('/token'), { method: 'POST', body: new URLSearchParams(await req.text()) }),
    )
    .post('/revoke', async (context) =>
      revoke(context, holders.get(new URLSearchParams(await context.req.text()).get('token'))),
    )
    .post('/unlink', (context) => revoke(context, bearerOf(context)))
    .get('/userinfo', (context) => {
      const person = bearerOf(context);
      return person ? context.json({ sub: person.subject, nickname: person.name }) : context.body(null, 401);
    });
  for (const path of ['/.well-known/openid-configuration', '/jwks'])
    app.get(path, async () => proxy(await atMock(path)));

  return {
    app,
    revoked,

    /** How the provider answers the authorization request `query`. With no person, the user has cancelled. */
    async answer(query: URLSearchParams, person?: Person) {
      const isPosted = query.get('response_mode') === 'form_post';
      const fields = new URLSearchParams({ state: query.get('state') ?? '' });
      if (person) {
        const granted = await fetch(await atMock(`/authorize?${query}`), { redirect: 'manual' });
        const code = new URL(granted.headers.get('Location') ?? '').searchParams.get('code') ?? '';
        holders.set(code, person);
        fields.set('code', code);
        if (isPosted) fields.set('user', JSON.stringify({ name: { firstName: person.name } }));
      } else {
        fields.set('error', isPosted ? 'user_cancelled_authorize' : 'access_denied');
      }
      const callback = query.get('redirect_uri') ?? '';
      return isPosted ? { url: callback, form: fields } : { url: `${callback}?${fields}` };
    },

    stop: async () => (await mock)?.stop(),
  };
}

export type ProviderAnswer = Awaited<ReturnType<ReturnType<typeof createIssuer>['answer']>>;
