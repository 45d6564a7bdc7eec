import type { Feature } from './feature';
import trained from './weights.json' with { type: 'json' };

/** On disk, each bearing lists its features, in base 36, under their weight in tenths. */
type Packed = Record<string, Record<string, string>>;

/** Calls back with every weight. Bearings are numbered in their order on disk. */
function readEach(packed: Packed, take: (feature: Feature, bearing: number, tenths: number) => void) {
  Object.values(packed).forEach((byTenths, bearing) => {
    for (const [tenths, list] of Object.entries(byTenths))
      for (const written of list.split(' ')) take(parseInt(written, 36), bearing, Number(tenths));
  });
}

const BUCKETS = 2 ** 18;

/** A Map of this many features takes 16 MB and misses the processor's cache, so they lie flat, sorted into buckets. */
export function unpackWeights(packed: Packed) {
  const starts = new Int32Array(BUCKETS + 1);
  readEach(packed, (feature) => (starts[feature % BUCKETS]! += 2));
  for (let bucket = 1; bucket <= BUCKETS; bucket++) starts[bucket]! += starts[bucket - 1]!;
  const entries = new Int32Array(starts[BUCKETS]!);
  readEach(packed, (feature, bearing, tenths) => {
    const at = (starts[feature % BUCKETS]! -= 2);
    entries[at] = feature;
    entries[at + 1] = (tenths << 16) | bearing;
  });
  const sums = new Int32Array(Object.keys(packed).length);

  return {
    bearings: new Map(Object.keys(packed).map((bearing, index) => [bearing, index])),
    /** The features' weight for every bearing, in tenths. The next call overwrites it. */
    addUp(features: Feature[]) {
      sums.fill(0);
      for (const feature of features) {
        const bucket = feature % BUCKETS;
        for (let at = starts[bucket]!, end = starts[bucket + 1]!; at < end; at += 2)
          if (entries[at] === feature) sums[entries[at + 1]! & 0xffff]! += entries[at + 1]! >> 16;
      }
      return sums;
    },
  };
}

export type Weights = ReturnType<typeof unpackWeights>;

export const trainedWeights = unpackWeights(trained);
