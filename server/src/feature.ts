import type { CronItem, TaskList } from 'graphile-worker';
import type { Context } from './context';
import type { StaffGrants } from './db/grant-staff-role';
import type { Router } from './http/router';

export interface Feature {
  registerRoutes?(router: Router, context: Context): void;
  /** Job handlers by task name. A handler that throws is retried with exponential backoff. */
  createTasks?(context: Context): TaskList;
  /** Each group of task names gets its own workers, so it neither delays nor waits for other jobs. */
  dedicatedTaskGroups?: string[][];
  /** Cron patterns are in UTC. Each occurrence runs once, however many servers there are. */
  schedules?: CronItem[];
  staffGrants?: StaffGrants;
}
