import type { PlantStage } from '@wontak/rules/garden';

/** From the foot of the plant, with y pointing down as in SVG. */
type Point = [x: number, y: number];

interface Branch {
  /** The start, control point and tip of a quadratic curve. */
  curve: [Point, Point, Point];
  width: number;
  leaves: number;
  leafLength: number;
  /** The share of its length that has no leaves. */
  bare: number;
}

const stem = (height: number, leaves: number, leafLength: number, bare: number): Branch => ({
  curve: [
    [0, 4],
    [-height / 20, -height / 2],
    [height / 60, -height],
  ],
  width: 3 + height / 45,
  leaves,
  leafLength,
  bare,
});

const bough = (from: number, tip: Point, leaves: number, leafLength = 23): Branch => ({
  curve: [[-1.5, from], [tip[0] * 0.65, from - 7], tip],
  width: 4,
  leaves,
  leafLength,
  bare: 0.45,
});

const youngTree = [
  bough(-34, [-38, -64], 6, 25),
  bough(-46, [37, -76], 6, 25),
  { ...stem(118, 8, 29, 0.6), width: 8 },
];

const grownTree = [
  bough(-34, [-46, -62], 6),
  bough(-42, [45, -68], 6),
  bough(-66, [-33, -102], 6),
  bough(-74, [33, -106], 6),
  { ...stem(126, 6, 24, 0.72), width: 11 },
];

const branches: Record<PlantStage, Branch[]> = {
  seed: [],
  sprout: [stem(36, 2, 38, 1)],
  seedling: [stem(66, 4, 37, 0.42)],
  sapling: [stem(102, 6, 46, 0.24)],
  youngTree,
  blossom: grownTree,
  fruit: grownTree,
};

/** Where flowers open, and later fruit hangs. */
export const buds: Point[] = [
  [-42, -60],
  [-19, -50],
  [22, -56],
  [44, -70],
  [-30, -92],
  [-6, -80],
  [28, -95],
  [-8, -112],
  [12, -123],
];

function placeOn([start, control, tip]: Branch['curve'], along: number) {
  const between = (from: Point, to: Point): Point => [
    from[0] + (to[0] - from[0]) * along,
    from[1] + (to[1] - from[1]) * along,
  ];
  const [behind, ahead] = [between(start, control), between(control, tip)];
  const [x, y] = between(behind, ahead);
  return { x, y, heading: Math.atan2(ahead[1] - behind[1], ahead[0] - behind[0]) };
}

/** A closed path that tapers towards the tip. */
function outlineOf({ curve, width }: Branch) {
  const edge = (side: number) =>
    curve.map(([x, y], index) => {
      const { heading } = placeOn(curve, index / 2);
      const reach = (side * (width - ((width - 1.8) * index) / 2)) / 2;
      return `${x - Math.sin(heading) * reach} ${y + Math.cos(heading) * reach}`;
    });
  const [left, right] = [edge(-1), edge(1)];
  return `M${left[0]} Q${left[1]} ${left[2]} L${right[2]} Q${right[1]} ${right[0]} Z`;
}

/** Leaves take turns on either side and shrink upwards. The last points ahead, unless it is one of a sprout's pair. */
const leavesOf = ({ curve, leaves, leafLength, bare }: Branch) =>
  Array.from({ length: leaves }, (_, index) => {
    const rise = index / (leaves - 1);
    const { x, y, heading } = placeOn(curve, bare + (1 - bare) * rise);
    const spread = rise === 1 && leaves > 2 ? 8 : 62 - 12 * rise;
    const angle = (heading * 180) / Math.PI + (index % 2 ? -spread : spread);
    return { x, y, angle, length: leafLength * (1 - 0.28 * rise) };
  });

export const plantShape = (stage: PlantStage) => ({
  isWoody: branches[stage].length > 1,
  outlines: branches[stage].map(outlineOf),
  leaves: branches[stage].flatMap(leavesOf),
});
