import { Id, Instant } from '@wontak/contracts/common';
import { sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { z } from 'zod';
import { defineRefusal } from '../http/refusal';

// For lists that run newest first, by `createdAt` and then `id`.

const PAGE_SIZE = 30;
/** One row more than a page tells whether another page follows. */
export const PAGE_ROWS = PAGE_SIZE + 1;

const Place = z.tuple([Instant.startsWith('2'), Id]);
const TOP = ['infinity', '00000000-0000-0000-0000-000000000000'];

const badCursor = defineRefusal(400, 'invalid', {
  ko: 'cursor: 앞 페이지의 next 값이 아니에요.',
  en: 'cursor: not the `next` of an earlier page.',
});

/** Its statement is run with `pageStart`. */
export const afterPageStart = (table: { createdAt: PgColumn; id: PgColumn }) =>
  sql`(${table.createdAt}, ${table.id}) < (${sql.placeholder('startAt')}, ${sql.placeholder('startId')})`;

export function pageStart(cursor?: string) {
  const place = cursor ? Place.safeParse(cursor.split('_')).data : TOP;
  if (!place) throw badCursor();
  return { startAt: place[0], startId: place[1] };
}

export function toPage<Row extends { id: string; createdAt: Date }>(rows: Row[]) {
  const items = rows
    .slice(0, PAGE_SIZE)
    .map(({ createdAt, ...row }) => ({ ...row, createdAt: createdAt.toISOString() }));
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, next: last ? `${last.createdAt}_${last.id}` : null };
}
