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

const badCursor = defineRefusal(400, 'invalid', {
  ko: 'cursor: 앞 페이지의 next 값이 아니에요.',
  en: 'cursor: not the `next` of an earlier page.',
});

export function olderThan(table: { createdAt: PgColumn; id: PgColumn }, cursor?: string) {
  if (!cursor) return undefined;
  const place = Place.safeParse(cursor.split('_')).data;
  if (!place) throw badCursor();
  return sql`(${table.createdAt}, ${table.id}) < (${place[0]}, ${place[1]})`;
}

export function toPage<Row extends { id: string; createdAt: Date }>(rows: Row[]) {
  const items = rows
    .slice(0, PAGE_SIZE)
    .map(({ createdAt, ...row }) => ({ ...row, createdAt: createdAt.toISOString() }));
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, next: last ? `${last.createdAt}_${last.id}` : null };
}
