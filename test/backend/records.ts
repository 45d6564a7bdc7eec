import { randomUUID } from 'node:crypto';
import type { User } from '@wontak/contracts/account';
import type { Alert } from '@wontak/contracts/alerts';
import type { Conversation } from '@wontak/contracts/conversations';
import type { MissionId, PointEntry } from '@wontak/contracts/garden';
import type { Notice } from '@wontak/contracts/notices';
import type { Cash, Holding, Portfolio } from '@wontak/contracts/portfolio';
import type { WatchItem } from '@wontak/contracts/watchlist';
import { quotaRenewsAt } from '@wontak/rules/quotas';
import { sampleNow } from '../support/sample-evidence';
import { portfolioOfSample, sampleSheets, type SampleName } from '../support/sample-sheets';

/** One user's rows. A test may change them before or while the app is open. */
export function createRecords(sample: SampleName) {
  const user: User = {
    id: randomUUID(),
    email: 'mina@example.com',
    displayName: 'mina',
    createdAt: sampleNow.toISOString(),
    consentedAt: sampleNow.toISOString(),
    tier: 'free',
    tierSource: 'none',
    tierExpiresAt: null,
    productId: null,
    points: 0,
    inviteCode: 'K7MP2XQA',
    invitedBy: null,
    noticeSnoozeUntil: null,
    usage: { debates: 0, analyses: 0 },
    usageRenewsAt: quotaRenewsAt('debates', sampleNow).toISOString(),
    prechatToday: 0,
  };
  return {
    user,
    token: randomUUID(),
    /** The code last mailed. */
    signInCode: '',
    /** By symbol. Several samples are of one stock, and the chosen one wins. */
    sheets: new Map(
      [...Object.values(sampleSheets), sampleSheets[sample]].map((sheet) => [sheet.stock.symbol, sheet]),
    ),
    snapshot: portfolioOfSample(sample),
    holdings: new Map<string, Holding>(),
    cash: { krw: '0', usd: '0', updatedAt: null } as Cash,
    usdKrw: { rate: 1400, asOf: sampleNow.toISOString(), stale: false } as Portfolio['usdKrw'],
    missions: new Map<MissionId, { count: number; claimed: number }>(),
    pointEntries: [] as PointEntry[],
    notice: null as Notice | null,
    watched: new Map<string, WatchItem>(),
    /** Newest first. */
    alerts: [] as Alert[],
    conversations: new Map<string, Conversation>(),
    /** What the receipt does, for each conversation that has sent `closing`. */
    closing: new Map<string, () => void>(),
  };
}

export type Records = ReturnType<typeof createRecords>;
