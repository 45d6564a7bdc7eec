import { readAmount, type AmountRule } from '@wontak/rules/amounts';
import { Refusal } from './refusal';

/** Reads a field of the request as a decimal string, or refuses in the words that the app's form shows. */
export function requireAmount(field: string, typed: string, rule: AmountRule) {
  const read = readAmount(typed, rule);
  if ('value' in read) return read.value;
  throw new Refusal(400, 'invalid', (language) => `${rule.label[language]}: ${read.problem[language]}`, {
    field,
  });
}
