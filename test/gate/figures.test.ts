import { conditionMenu } from '@wontak/api/features/conversations/sheet/condition-menu';
import { conditionInWords } from '@wontak/rules/conditions';
import { factLabel, formatFact, metrics } from '@wontak/rules/facts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { sampleSheets } from '../support/sample-sheets';
import { falling, gateFor, rising } from './evidence';

const sheets = [...Object.values(sampleSheets), rising, falling];
const anyFact = fc.constantFrom(...sheets.flatMap((sheet) => sheet.facts.map((fact) => ({ sheet, fact }))));
const seeded = { seed: 3, numRuns: 1500 };

describe.each(['ko', 'en'] as const)('in %s', (language) => {
  const state = (named, valued = named) =>
    `${factLabel(named, language)}${language === 'ko' ? '은' : ' is'} ${formatFact(valued, language)}${language === 'ko' ? '입니다' : ''}.`;
  const gates = new Map(sheets.map((sheet) => [sheet, gateFor(language, sheet)]));
  const passes = (sheet, sentence: string) => gates.get(sheet).check(sentence).text === sentence;

  it('cites every fact that is printed under its own label', () => {
    const uncited = sheets.flatMap((sheet) =>
      sheet.facts.flatMap((fact) => {
        const { text, citations } = gates.get(sheet).check(state(fact));
        const [{ factId, start, end } = {}] = citations;
        return factId === fact.id && text.slice(start, end) === formatFact(fact, language) ? [] : state(fact);
      }),
    );
    expect(uncited).toEqual([]);
  });

  it('passes every condition on the menu', () => {
    for (const sheet of Object.values(sampleSheets)) {
      const conditions = conditionMenu(sheet);
      const words = conditions.map((condition) => conditionInWords(condition, language));
      expect(gateFor(language, sheet, { conditions }).check(words.join('\n')).withheld).toEqual([]);
    }
  });

  it('withholds a value that is off by a little or a lot', () => {
    const factor = fc.oneof(fc.integer({ min: 10, max: 98 }), fc.integer({ min: 102, max: 1000 }));
    fc.assert(
      fc.property(anyFact, factor, ({ sheet, fact }, percent) => {
        const sentence = state(fact, { ...fact, value: (fact.value * percent) / 100 });
        fc.pre(sentence !== state(fact) && !(metrics[fact.metric].large && Math.abs(percent - 100) <= 6));
        expect(passes(sheet, sentence), sentence).toBe(false);
      }),
      seeded,
    );
  });

  it('withholds a value with the opposite sign', () => {
    fc.assert(
      fc.property(anyFact, ({ sheet, fact }) => {
        const sentence = state(fact, { ...fact, value: -fact.value });
        expect(passes(sheet, sentence), sentence).toBe(sentence === state(fact));
      }),
      seeded,
    );
  });

  it("withholds a true value under another fact's label", () => {
    fc.assert(
      fc.property(anyFact, fc.nat(), ({ sheet, fact }, pick) => {
        const alike = sheet.facts.filter(({ unit }) => unit === fact.unit);
        const other = alike[pick % alike.length];
        fc.pre(Math.abs(Math.abs(other.value) - Math.abs(fact.value)) > Math.abs(fact.value) * 0.06 + 0.05);
        expect(passes(sheet, state(fact, other)), state(fact, other)).toBe(false);
      }),
      { ...seeded, numRuns: 4000 },
    );
  });
});
