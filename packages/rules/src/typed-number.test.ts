import { describe, expect, it } from 'vitest';
import { readTypedNumber } from './typed-number';

describe('readTypedNumber', () => {
  it.each([
    ['1,000', '1000'],
    [' 68,200원', '68200'],
    ['$190.5', '190.5'],
    ['₩ 68,200', '68200'],
    ['10주', '10'],
    ['１，２３４．５', '1234.5'],
    ['100만', '1000000'],
    ['7만 1천 원', '71000'],
    ['1억 2,500만원', '125000000'],
    ['1.5억', '150000000'],
    ['천만', '10000000'],
    ['.5', '0.5'],
    ['10.', '10'],
    ['+3', '3'],
    ['0.0000001', '0.0000001'],
  ])('reads %s as %s', (typed, value) => {
    expect(readTypedNumber(typed)).toEqual({ value });
  });

  it.each([
    [' ', 'empty'],
    ['-5', 'negative'],
    ['1e3', 'exponent'],
    ['1.000,5', 'separators'],
    ['0,500', 'separators'],
    ['12,34', 'separators'],
    ['1 2', 'separators'],
    ['1만 2만', 'unreadable'],
    ['1만 20000', 'unreadable'],
    ['NaN', 'unreadable'],
  ])('names the problem with "%s": %s', (typed, problem) => {
    expect(readTypedNumber(typed)).toEqual({ problem });
  });
});
