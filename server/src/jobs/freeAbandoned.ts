import {sql} from 'drizzle-orm';

import type {Deps} from '../deps';

/** A notice gives up within a minute, so whoever has held one for two is dead. Left alone, the queue would wait four hours. */
export const freeAbandoned = async ({db}: Deps): Promise<void> => {
  await db.execute(sql`select graphile_worker.force_unlock_workers(array(
    select locked_by from graphile_worker.jobs where task_identifier = 'sendNotice' and locked_at < now() - interval '2 minutes'))`);
};
