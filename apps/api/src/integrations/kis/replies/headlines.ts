import type { Headline } from '@wontak/contracts/facts';
import type { KisReply } from '../client/send';
import { dateOf, rowsOf, textOf } from '../values';

const headlineReader = (fields: Record<'list' | 'title' | 'outlet', string>) => (reply: KisReply) =>
  rowsOf(reply[fields.list])
    .flatMap((row): Headline[] => {
      const title = textOf(row[fields.title]);
      const time = row.data_tm?.replace(/^(\d\d)(\d\d)(\d\d)$/, '$1:$2:$3');
      const publishedAt = Date.parse(`${dateOf(row.data_dt)}T${time}+09:00`);
      if (!title || Number.isNaN(publishedAt)) return [];
      return [
        {
          title,
          outlet: textOf(row[fields.outlet]) ?? 'KIS',
          publishedAt: new Date(publishedAt).toISOString(),
        },
      ];
    })
    .toSorted((a, b) => b.publishedAt.localeCompare(a.publishedAt));

export const readKrxHeadlines = headlineReader({
  list: 'output',
  title: 'hts_pbnt_titl_cntt',
  outlet: 'dorg',
});
export const readUsHeadlines = headlineReader({ list: 'outblock1', title: 'title', outlet: 'source' });
