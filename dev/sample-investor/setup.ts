import type { RunningApi } from '@wontak/api/start';
import type { Language } from '@wontak/contracts/common';
import pLimit from 'p-limit';
import { apiClient } from '../api-client';
import { sampleInvestor } from '../oidc/people';
import type { InvestorSetup } from '../oidc/server';
import { visitProvider } from '../oidc/walk';
import type { StandIns } from '../stand-ins';
import { bodyOf, fillGarden, fillHistory, fillPortfolio, fillWatchlist } from './fill';

/** Fills the investor's account through the API when someone chooses it, so start-up and other tests pay nothing. */
export function investorSetup(api: RunningApi, apiUrl: string, standIns: StandIns): InvestorSetup {
  const { oidc, model, store } = standIns;
  const hasDebates = api.services.settings.MODEL_BASE_URL === standIns.settings.MODEL_BASE_URL;
  const inTurn = pLimit(1);

  async function prepare(provider: string, language: Language) {
    const { proof } = await visitProvider(apiUrl, oidc, provider, sampleInvestor(language));
    const { token } = await bodyOf(apiClient(apiUrl).post('/auth/social/finish', proof));
    const investor = apiClient(apiUrl, { token, language });
    const { id, tier } = await bodyOf(investor.post('/me/consent'));
    if (tier === 'free') await bodyOf(investor.post('/billing/receipts', store.sell(id, 'pro_monthly')));

    await Promise.all([fillPortfolio(investor, language), fillWatchlist(investor)]);
    await Promise.all([
      hasDebates && model.withoutDelay(() => fillHistory(investor)),
      api.jobs.find(({ name }) => name === 'sweep-prices')?.run(),
    ]);
    await fillGarden(investor, id, api.services);
    await investor.post('/auth/sign-out');
  }

  return { hasDebates, prepare: (provider, language) => inTurn(prepare, provider, language) };
}
