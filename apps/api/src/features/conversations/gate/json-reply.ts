import { closingTag, createReasoningFilter } from './text/reasoning';

/** The JSON object in a reply, whatever reasoning, code fence or remark surrounds it. Throws if there is none. */
export function readJsonReply(raw: string): unknown {
  // Some chat templates open the reasoning tag themselves, so that the reply holds only its end.
  const spoken = createReasoningFilter()(raw).split(closingTag).at(-1) ?? '';
  return JSON.parse(spoken.slice(spoken.indexOf('{'), spoken.lastIndexOf('}') + 1));
}
