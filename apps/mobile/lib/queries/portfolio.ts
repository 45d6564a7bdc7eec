import { weakMapMemoize } from '@reduxjs/toolkit';
import { Currency, IdParams, type Language } from '@wontak/contracts/common';
import { Stock } from '@wontak/contracts/market';
import {
  deleteHolding,
  getPortfolio,
  saveCash,
  saveHolding,
  saveNote,
  type Cash,
  type Holding,
  type Portfolio,
} from '@wontak/contracts/portfolio';
import { stockName } from '@wontak/rules/stock-name';
import { z } from 'zod';
import { defineEditable } from '../offline/define-editable';

export type ShownHolding = Holding & { waiting: boolean };

export interface ShownPortfolio extends Portfolio {
  holdings: ShownHolding[];
  cash: Cash & { waiting: boolean };
}

// A row that has not changed keeps its identity, so that a long list does not draw it again.
const asSaved = weakMapMemoize((holding: Holding): ShownHolding => ({ ...holding, waiting: false }));

export const portfolio = defineEditable(getPortfolio, (reply): ShownPortfolio => ({
  ...reply,
  holdings: reply.holdings.map((holding) => asSaved(holding)),
  cash: { ...reply.cash, waiting: false },
}));

export const usePortfolio = portfolio.useQuery;

const Decimal = z.string().regex(/^\d+(\.\d+)?$/);

const rowOf = (view: ShownPortfolio | undefined, id: string) => view?.holdings.find((row) => row.id === id);

const changeRow = (view: ShownPortfolio, id: string, fields: Partial<ShownHolding>) => ({
  ...view,
  holdings: view.holdings.map((row) => (row.id === id ? { ...row, ...fields } : row)),
});

function rowName(language: Language, { id }: { id: string }, view?: ShownPortfolio) {
  const row = rowOf(view, id);
  return row ? stockName(row, language) : { ko: '보유 종목', en: 'Holding' }[language];
}

export const editHolding = portfolio.defineEdit(saveHolding, {
  change: IdParams.extend({
    stock: Stock.pick({ symbol: true, market: true, name: true, englishName: true, sector: true }),
    quantity: Decimal,
    avgCost: Decimal,
    currency: Currency,
    note: z.string().optional(),
  }),
  request: ({ id, stock: { symbol, market }, quantity, avgCost, currency, note }) => ({
    params: { id },
    body: { symbol, market, quantity, avgCost, currency, note },
  }),
  apply(view, { stock, note, ...lot }, edit) {
    const row = rowOf(view, lot.id);
    const fields = { ...stock, ...lot, ...edit, note: note ?? row?.note ?? '' };
    if (row) return changeRow(view, lot.id, fields);
    const added: ShownHolding = { ...fields, source: 'manual', brokerLinkId: null };
    return { ...view, holdings: [...view.holdings, added] };
  },
  subject: (language, { stock }) => stockName(stock, language),
});

export const editNote = portfolio.defineEdit(saveNote, {
  change: IdParams.extend({ note: z.string() }),
  request: ({ id, note }) => ({ params: { id }, body: { note } }),
  apply: (view, { id, note }, edit) => changeRow(view, id, { note, ...edit }),
  subject: rowName,
});

export const removeHolding = portfolio.defineEdit(deleteHolding, {
  change: IdParams,
  request: ({ id }) => ({ params: { id } }),
  apply: (view, { id }) => ({ ...view, holdings: view.holdings.filter((row) => row.id !== id) }),
  subject: rowName,
});

export const editCash = portfolio.defineEdit(saveCash, {
  change: z.object({ krw: Decimal, usd: Decimal }),
  request: ({ krw, usd }) => ({ body: { krw, usd } }),
  apply: (view, cash, edit) => ({ ...view, cash: { ...cash, ...edit } }),
  subject: (language) => ({ ko: '현금', en: 'Cash' })[language],
});
