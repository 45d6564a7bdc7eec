/** A repeatable sweep. Running it twice, or on two instances at once, must do no harm. */
export interface Job {
  name: string;
  /** Five cron fields, in UTC. */
  cron: string;
  /** Also run when an instance starts. */
  atStart?: boolean;
  run(): Promise<void>;
}
