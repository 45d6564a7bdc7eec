import type { PortfolioOutline, ReportSection } from '@wontak/contracts/reports';
import { CONCENTRATED_WEIGHT } from '../conversations/prompts/reader-part';
import type { Measures } from './portfolio-measures';
import { graded } from './report-sheet';

/** In percent of total assets. */
const HEAVY = { threeStocks: 50, oneSector: 35, twoSectors: 55, funds: 50 };

/** A basket is spread within itself, so only companies count as heavy. */
function concentration({ companies, baskets, weightOf }: Measures) {
  const heavy = companies.filter(({ weight }) => (weight ?? 0) >= CONCENTRATED_WEIGHT).length;
  if (heavy === 1) return 'oneStockHeavy';
  if (weightOf(companies.slice(0, 3)) >= HEAVY.threeStocks) return 'fewStocksHeavy';
  return weightOf(baskets) >= HEAVY.funds ? 'fundLed' : 'spreadOut';
}

function sectorMix({ sectors, baskets, weightOf }: Measures) {
  const [first = 0, second = 0] = sectors.map(({ weight }) => weight);
  if (first >= HEAVY.oneSector && second < HEAVY.oneSector) return 'oneSectorHeavy';
  if (first + second >= HEAVY.twoSectors) return 'twoSectorsHeavy';
  // What the funds hold is unknown, and may be all of one sector.
  return weightOf(baskets) >= HEAVY.funds ? null : 'sectorsMixed';
}

export function portfolioSections(measures: Measures, judgments: PortfolioOutline['judgments']) {
  const { sectors, dollarWeight, cashWeight } = measures;
  const state = judgments[0]?.conditions[0]?.state;
  const sections: (ReportSection | false)[] = [
    { name: 'concentration', finding: concentration(measures) },
    sectors.length > 0 && { name: 'sectors', finding: sectorMix(measures) },
    {
      name: 'currency',
      finding: graded(dollarWeight, [60, 'mostlyDollars'], [15, 'bothCurrencies'], [0, 'mostlyWon']),
    },
    {
      name: 'cash',
      finding: cashWeight
        ? graded(cashWeight, [20, 'ampleCash'], [8, 'someCash'], [0, 'thinCash'])
        : 'noCash',
    },
    { name: 'factors', finding: state ? (state === 'met' ? 'overturned' : 'watching') : null },
  ];
  return sections.filter((section) => section !== false);
}
