import { expect, test } from 'vitest';
import { sampleInvestor } from '../../dev/oidc/people';
import { investorSetup } from '../../dev/sample-investor/setup';
import { stackForFile } from '../support/file-stack';
import { signInWith } from '../support/social';

const stack = await stackForFile();

/** A new setup each time, as after a restart. */
async function chooseInvestor(provider, api = stack.api) {
  await investorSetup(api, stack.apiUrl, stack.standIns).prepare(provider, 'ko');
  const { get, me } = await signInWith(stack, provider, sampleInvestor('ko'));
  return {
    tier: me.tier,
    points: me.points,
    holdings: (await get('/portfolio')).body.holdings.length,
    watched: (await get('/watchlist')).body.items.length,
    alerts: (await get('/alerts')).body.items.length,
    judgments: (await get('/conversations')).body.items.map(({ judgment }) => judgment),
  };
}

test('the investor has full screens, and choosing her again adds nothing', async () => {
  const first = await chooseInvestor('kakao');
  expect(first).toEqual({
    tier: 'pro',
    points: 215,
    holdings: 3,
    watched: 5,
    alerts: 2,
    judgments: ['positive', 'neutral', 'negative'],
  });
  expect(await chooseInvestor('kakao')).toEqual(first);
});

test('no debate is run for her on a model other than the stand-in', async () => {
  const api = {
    ...stack.api,
    services: { ...stack.api.services, settings: { MODEL_BASE_URL: 'a real model' } },
  };
  expect(await chooseInvestor('google', api)).toMatchObject({ holdings: 3, judgments: [] });
});
