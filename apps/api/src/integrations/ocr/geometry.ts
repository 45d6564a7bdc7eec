export interface Span {
  left: number;
  right: number;
}

export interface Box extends Span {
  top: number;
  bottom: number;
}

export const heightOf = ({ top, bottom }: Box) => bottom - top;
export const widthOf = ({ left, right }: Box) => right - left;
export const middleOf = ({ top, bottom }: Box) => (top + bottom) / 2;

/** How far two boxes overlap from left to right. Below zero it is the gap between them. */
export const overlapOf = (a: Span, b: Span) => Math.min(a.right, b.right) - Math.max(a.left, b.left);

export const median = (values: number[]) => values.toSorted((a, b) => a - b)[values.length >> 1] ?? 0;
export const usualHeight = (boxes: Box[]) => median(boxes.map(heightOf));

export const boxAround = (boxes: Box[]): Box => ({
  left: Math.min(...boxes.map((box) => box.left)),
  top: Math.min(...boxes.map((box) => box.top)),
  right: Math.max(...boxes.map((box) => box.right)),
  bottom: Math.max(...boxes.map((box) => box.bottom)),
});
