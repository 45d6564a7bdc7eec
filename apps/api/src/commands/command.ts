/** Something that the operator runs from a terminal. */
export interface Command {
  name: string;
  /** Its arguments and what it does, in one line. */
  usage: string;
  run(args: string[], print: (line: string) => void): Promise<void>;
}
