import { getCloses, getKeyFigures } from '@wontak/contracts/stock-detail';
import { defineQuery } from '../store/api';

export const closesQuery = defineQuery(getCloses);
export const keyFiguresQuery = defineQuery(getKeyFigures, { saved: true });
