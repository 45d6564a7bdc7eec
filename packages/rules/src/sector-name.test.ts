import { expect, test } from 'vitest';
import { sectorName } from './sector-name';

test('a sector reads in English however the feed punctuates it', () => {
  for (const sector of ['전기·전자', '전기.전자', '전기전자'])
    expect(sectorName(sector, 'en')).toBe('Electronics');
});

test('Korean readers, and sectors with no translation, keep the Korean name', () => {
  expect(sectorName('전기·전자', 'ko')).toBe('전기·전자');
  expect(sectorName('우주 광업', 'en')).toBe('우주 광업');
});
