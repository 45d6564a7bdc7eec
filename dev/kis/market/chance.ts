import { crc32 } from 'node:zlib';

/** Repeatable draws: one topic and one position always give the same value, in whatever order they are asked. */
export function chanceFor(topic: string) {
  const seed = crc32(topic);

  function between(position: number, low: number, high: number) {
    let bits = seed + Math.imul(position, 0x9e3779b9);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return low + (((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32) * (high - low);
  }

  return {
    between,
    /** Bell-shaped around zero, with a standard deviation of one. */
    swing: (position: number) =>
      between(position * 3, -1, 1) + between(position * 3 + 1, -1, 1) + between(position * 3 + 2, -1, 1),
    pick: <Item>(position: number, items: readonly Item[]) =>
      items[Math.floor(between(position, 0, items.length))]!,
  };
}
