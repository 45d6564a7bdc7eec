import type { Finding, SectionName } from '@wontak/contracts/reports';
import type { Tone } from '@/constants/theme';
import type { IconName } from '../ui/Icon';

export const sectionLooks: Record<SectionName, { icon: IconName; tone: Tone }> = {
  earnings: { icon: 'bar-chart-outline', tone: 'fundamental' },
  valuation: { icon: 'pricetag-outline', tone: 'primary' },
  performance: { icon: 'pulse', tone: 'technical' },
  peers: { icon: 'business-outline', tone: 'technical' },
  risks: { icon: 'shield-half', tone: 'risk' },
  concentration: { icon: 'pie-chart-outline', tone: 'primary' },
  sectors: { icon: 'grid-outline', tone: 'technical' },
  currency: { icon: 'swap-horizontal', tone: 'fundamental' },
  cash: { icon: 'wallet-outline', tone: 'positive' },
  factors: { icon: 'eye-outline', tone: 'risk' },
};

const favourable: Finding[] = [
  'profitUp',
  'backInProfit',
  'marginLeads',
  'smallSwings',
  'spreadOut',
  'sectorsMixed',
  'ampleCash',
];
const worrying: Finding[] = [
  ...(['profitDown', 'lossMaking', 'marginTrails', 'flagged', 'wideSwings'] as const),
  ...([
    'oneStockHeavy',
    'fewStocksHeavy',
    'oneSectorHeavy',
    'twoSectorsHeavy',
    'thinCash',
    'overturned',
  ] as const),
];

/** A price or a currency is neither good nor bad, and a colour would read as advice. */
export const toneOf = (finding: Finding): Tone =>
  favourable.includes(finding) ? 'positive' : worrying.includes(finding) ? 'caution' : 'neutral';
