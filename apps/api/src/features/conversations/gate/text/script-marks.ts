import { cast } from '@wontak/rules/cast';

const names = Object.values(cast).flatMap(({ ko, en }) => [ko.name, en.name]);
const title = String.raw` ?\([^()]{1,20}\)|, the (?:\w+ analyst|moderator)|'s (?:answer|response)`;
const label = new RegExp(
  `^(?:(?:Round \\d, )?(?:${names.join('|')})(?:${title})?|(?:My a|A)nswer|답변?) ?: ?`,
);
const hasLoneQuote = (sentence: string) => sentence.split('"').length % 2 === 0;

/** A model may copy the transcript's form, `Seulgi: "…"`, or only its quotes. This gives back each sentence without it. */
export function createScriptFilter() {
  let isFirst = true;
  let isQuoting = false;
  return (sentence: string) => {
    let spoken = sentence.replace(label, '');
    const isLabelled = spoken !== sentence;
    const spansReply = hasLoneQuote(spoken) ? isLabelled || isFirst : isLabelled && spoken.endsWith('"');
    isFirst &&= !spoken;
    if (spansReply && spoken.startsWith('"')) {
      isQuoting = true;
      spoken = spoken.slice(1);
    }
    return isQuoting && hasLoneQuote(spoken) ? spoken.replace(/(?<=\S)"(?=[^"]*$)/, '') : spoken;
  };
}
