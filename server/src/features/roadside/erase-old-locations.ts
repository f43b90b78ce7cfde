import { LOCATION_RETENTION_DAYS } from '@vos/domain/roadside/requests';
import { DAY_MS } from '@vos/domain/values/duration';
import { sql } from 'drizzle-orm';
import type { Context } from '../../context';
import { roadsideRequests as requests } from './tables';

export async function eraseOldLocations({ db, clock }: Context): Promise<void> {
  const cutoff = new Date(clock.now().getTime() - LOCATION_RETENTION_DAYS * DAY_MS);
  await db.execute(sql`
    SELECT erase_roadside_location(${requests.id})
    FROM ${requests}
    WHERE ${requests.createdAt} <= ${cutoff}
      AND (${requests.lat} IS NOT NULL OR ${requests.landmark} IS NOT NULL)`);
}
