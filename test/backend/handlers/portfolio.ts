import { listBrokerLinks } from '@wontak/contracts/brokers';
import { deleteHolding, getPortfolio, saveCash, saveHolding, saveNote } from '@wontak/contracts/portfolio';
import { handle, notFound } from '../handle';
import { sheetOf } from './market';

const now = () => new Date().toISOString();

export const portfolioHandlers = [
  handle(listBrokerLinks, () => []),
  handle(getPortfolio, ({ holdings, cash, sheets, usdKrw }) => {
    const symbols = new Set([...holdings.values()].map(({ symbol }) => symbol));
    const quotes = [...symbols].flatMap((symbol) => sheets.get(symbol)?.quote ?? []);
    return { holdings: [...holdings.values()], cash, quotes, usdKrw };
  }),
  handle(saveHolding, (records, { params: { id }, body }) => {
    const { name, englishName, sector } = sheetOf(records, body.symbol).stock;
    const row = records.holdings.get(id) ?? { id, source: 'manual', brokerLinkId: null, note: '' };
    const saved = {
      ...row,
      ...body,
      name,
      englishName,
      sector,
      note: body.note ?? row.note,
      updatedAt: now(),
    };
    records.holdings.set(id, saved);
    return saved;
  }),
  handle(saveNote, ({ holdings }, { params: { id }, body }) => {
    if (!holdings.has(id)) throw notFound();
    holdings.set(id, { ...holdings.get(id), ...body, updatedAt: now() });
  }),
  handle(deleteHolding, ({ holdings }, { params }) => void holdings.delete(params.id)),
  handle(saveCash, (records, { body }) => (records.cash = { ...body, updatedAt: now() })),
];
