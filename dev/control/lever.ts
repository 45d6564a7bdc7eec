import type { z } from 'zod';

/** One control of the dev page, also served to scripts as `POST /control/<name>`. */
export interface Lever<Input extends z.ZodObject = z.ZodObject> {
  name: string;
  title: string;
  hint?: string;
  input: Input;
  /** What each field of the form starts with. A list becomes a choice. */
  examples: Record<keyof Input['shape'], string | readonly string[]>;
  /** Takes effect before it resolves. */
  pull(input: z.output<Input>): Promise<object>;
}

export const defineLever = <Input extends z.ZodObject>(lever: Lever<Input>): Lever => lever;
