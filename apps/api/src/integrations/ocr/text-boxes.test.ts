import { expect, test } from 'vitest';
import { toTextBoxes } from './text-boxes';

test('an arrow between two lines does not make them one', () => {
  const lines = [0, 200, 270].map((top) => ({ left: 0, right: 170, top, bottom: top + 40 }));
  const letters = lines.flatMap((line) =>
    [0, 35, 70, 105, 140].map((left) => ({ ...line, left, right: left + 30 })),
  );
  const arrow = { left: 185, right: 215, top: 230, bottom: 280 };
  expect(toTextBoxes([...letters, arrow])).toEqual(lines);
});
