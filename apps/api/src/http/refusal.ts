import type { ErrorReply, Language } from '@wontak/contracts/common';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

type Values = Record<string, string | number>;
type Phrase<Given> = string | ((values: Given) => string);

/** An error that the user is meant to read. Anything else that is thrown becomes a plain 500. */
export class Refusal extends Error {
  constructor(
    readonly status: ContentfulStatusCode,
    readonly code: string,
    private readonly inWords: (language: Language) => string,
    readonly values?: Values,
  ) {
    super(code);
  }

  toReply(language: Language): ErrorReply {
    return { error: { code: this.code, message: this.inWords(language), values: this.values } };
  }
}

export const defineRefusal =
  <Given extends Values | void = void>(
    status: ContentfulStatusCode,
    code: string,
    words: Record<Language, Phrase<Given>>,
  ) =>
  (values: Given) => {
    const inWords = (language: Language) => {
      const phrase = words[language];
      return typeof phrase === 'string' ? phrase : phrase(values);
    };
    return new Refusal(status, code, inWords, values ?? undefined);
  };
