/** The move from one value to another, in percent. */
export const percentChange = (from: number, to: number) => (to / from - 1) * 100;
