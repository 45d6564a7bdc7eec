import { cast } from '@wontak/rules/cast';

const names = Object.values(cast).flatMap(({ ko, en }) => [ko.name, en.name]);
const title = String.raw` ?\([^()]{1,20}\)|, the (?:\w+ analyst|moderator)|'s (?:answer|response)`;
const label = new RegExp(
  `^(?:(?:Round \\d, )?(?:${names.join('|')})(?:${title})?|(?:My a|A)nswer|답변?) ?: ?`,
);
const hasLoneQuote = (sentence: string) => sentence.split('"').length % 2 === 0;

/** A model may copy the transcript's form, `Seulgi: "…"`. This gives back each sentence without it. */
export function createScriptFilter() {
  let isQuoting = false;
  return (sentence: string) => {
    let spoken = sentence.replace(label, '');
    if (spoken !== sentence && spoken.startsWith('"') && (hasLoneQuote(spoken) || spoken.endsWith('"'))) {
      isQuoting = true;
      spoken = spoken.slice(1);
    }
    return isQuoting && hasLoneQuote(spoken) ? spoken.replace(/"$/, '') : spoken;
  };
}
