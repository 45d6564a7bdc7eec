import { cast } from '@wontak/rules/cast';

const names = Object.values(cast).flatMap(({ ko, en }) => [ko.name, en.name]);
const title = String.raw` ?\([^()]{1,20}\)|, the (?:\w+ analyst|moderator)|'s (?:answer|response)`;
const label = new RegExp(
  `^(?:(?:Round \\d, )?(?:${names.join('|')})(?:${title})?|(?:My a|A)nswer|답변?) ?: ?`,
);
/** "Key figures:" would run into the line below it. */
const heading = /^(?:\p{L}+ ){0,3}\p{L}+:$/u;
const hasLoneQuote = (sentence: string) => sentence.split('"').length % 2 === 0;

/** A model may copy the transcript's form, `Seulgi: "…"`, or only its quotes. This gives back each sentence without it. */
export function createScriptFilter() {
  let isFirst = true;
  let isQuoting = false;
  return (sentence: string) => {
    let spoken = sentence.replace(label, '').replace(heading, '');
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
