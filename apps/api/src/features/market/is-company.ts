import type { Stock } from '@wontak/contracts/market';

/** Unlike a fund or a note, it has earnings of its own. */
export const isCompany = ({ kind }: Stock) => kind === 'common' || kind === 'preferred' || kind === 'reit';
