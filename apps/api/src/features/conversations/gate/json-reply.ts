import { closingTag, createReasoningFilter } from './text/reasoning';

/** The JSON object in a reply, whatever reasoning, code fence or remark surrounds it. Throws if there is none. */
export function readJsonReply(raw: string): unknown {
  // Some chat templates open the reasoning tag themselves, so that the reply holds only its end.
  const spoken = createReasoningFilter()(raw).split(closingTag).at(-1) ?? '';
  return JSON.parse(spoken.slice(spoken.indexOf('{'), spoken.lastIndexOf('}') + 1));
}

/** Given a JSON reply each time that it grows, tells of each string as it closes. Escapes are left unread. */
export function watchForStrings(onString: (written: string) => unknown) {
  const nextString = /[^"]*"((?:[^"\\]|\\.)*)"/y;
  let readUpTo = 0;
  return (reply: string) => {
    nextString.lastIndex = readUpTo;
    for (let found; (found = nextString.exec(reply)); readUpTo = nextString.lastIndex) onString(found[1]!);
  };
}
