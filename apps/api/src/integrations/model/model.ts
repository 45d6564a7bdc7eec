export interface PromptMessage {
  role: 'system' | 'user' | 'assistant';
  content: string;
}

export interface Prompt {
  messages: PromptMessage[];
  maxTokens: number;
  /** Asks for JSON of this shape in place of prose. */
  jsonSchema?: { name: string; schema: Record<string, unknown> };
}

export interface TokenUse {
  input: number;
  output: number;
}

export interface Caller {
  signal: AbortSignal;
  onText(text: string): void;
  onTokens(use: TokenUse): void;
}

export interface Model {
  /** Hands over the reply as it is written. Rejects unless the model itself ended the reply. */
  stream(prompt: Prompt, caller: Caller): Promise<void>;
}

/**
 * `unavailable`: no text came, retries included. `broken`: the stream failed part-way.
 * `cutOff`: the server ended the reply early, as at the token limit.
 */
export class ModelError extends Error {
  constructor(
    readonly kind: 'unavailable' | 'broken' | 'cutOff',
    cause: unknown,
  ) {
    super(`The model call failed: ${kind}`, { cause });
  }
}
