import type { Command } from '../commands/command';
import type { Endpoint } from '../http/endpoint';
import type { Job } from '../jobs/job';

/** All that one feature offers to users, to the schedule and to the operator. */
export interface Feature {
  endpoints?: Endpoint[];
  jobs?: Job[];
  commands?: Command[];
}
