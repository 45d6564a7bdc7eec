import type { Dossier } from '../dossier';
import type { Exchange } from '../exchanges/exchange';
import type { Figures } from '../read-figures';
import type { Wording } from '../wording';

export type Topic = 'risk' | 'account' | 'trend' | 'flows' | 'earnings' | 'valuation' | 'dividend';

/** One thing that an analyst can argue. */
export interface Point {
  topic: Topic;
  when(figures: Figures, dossier: Dossier): boolean;
  /** How far it speaks for the stock (up to 2) or against it. */
  lean: number | ((figures: Figures) => number);
  /** It must be said in round 1, whichever way it leans. */
  urgent?: boolean;
  /** As the analyst says it. */
  says: Wording;
  /** As the moderator says it, in pre-chat and on the card. */
  brief?: Wording;
  /** How a colleague takes it up. */
  exchange?: Exchange;
}

export const about = (topic: Topic, points: Omit<Point, 'topic'>[]): Point[] =>
  points.map((point) => ({ topic, ...point }));
