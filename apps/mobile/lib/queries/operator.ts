import { getOperator } from '@wontak/contracts/operator';
import { defineQuery } from '../store/api';

export const operatorQuery = defineQuery(getOperator);
