const tagNames = 'think|thinking|thought|reasoning|reflection|scratchpad';
const openingTag = new RegExp(`[<[](?:${tagNames})[>\\]]`, 'i');
export const closingTag = new RegExp(`[<[]/(?:${tagNames})[>\\]]`, 'i');
const unfinishedTag = /[<[]\/?[a-z]{0,10}$/i;

/** Gives back each chunk of a reply without the model's reasoning, wherever the chunks cut its tags. */
export function createReasoningFilter() {
  let held = '';
  let reasoning = false;

  return (chunk: string) => {
    if (!held && !chunk.includes('<') && !chunk.includes('[')) return reasoning ? '' : chunk;

    let rest = held + chunk;
    let spoken = '';
    for (let tag; (tag = (reasoning ? closingTag : openingTag).exec(rest)); reasoning = !reasoning) {
      if (!reasoning) spoken += rest.slice(0, tag.index);
      rest = rest.slice(tag.index + tag[0].length);
    }
    held = unfinishedTag.exec(rest)?.[0] ?? '';
    return reasoning ? spoken : spoken + rest.slice(0, rest.length - held.length);
  };
}
