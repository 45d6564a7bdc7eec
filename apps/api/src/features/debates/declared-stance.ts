import { Judgment } from '@wontak/contracts/facts';
import { judgmentWords } from '@wontak/rules/cast';

const declarations = Judgment.options.map((stance) => ({
  stance,
  // "I am positive on its margins" and "I am positive that…" declare nothing of the stock.
  words: new RegExp(
    `\\b(?:I(?:['’]m| am| remain| stay| come down)|my (?:stance|view) (?:is|remains)) (?:still |cautiously )?${stance}(?=[.,;]| for now| overall)` +
      `|(?:저는|제 (?:의견|입장|결론|판단)은) (?:여전히 )?${judgmentWords[stance].ko}(?:이에요|입니다|이고|으로 (?:봐요|봅니다|보지만))`,
    'i',
  ),
}));

/** Where a closing turn says that its speaker comes down, if it says so plainly and only one way. */
export function declaredStance(closing: string) {
  const declared = declarations.filter(({ words }) => words.test(closing));
  return declared.length === 1 ? declared[0]?.stance : undefined;
}
