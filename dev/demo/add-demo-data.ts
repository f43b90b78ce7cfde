import type { Backend } from '../server/start-backend';
import { addDemoBookings } from './bookings';
import { addDemoCatalogue } from './catalogue';
import { addDemoDocuments } from './documents';
import { addDemoService } from './service';
import { addDemoWarranty } from './warranty';

const DEMO_STEPS = [
  addDemoCatalogue,
  addDemoBookings,
  addDemoDocuments,
  addDemoService,
  addDemoWarranty,
];

/** Fills a database that has no models yet, in one transaction. */
export async function addDemoData(backend: Backend): Promise<void> {
  const client = await backend.server.context.db.$client.connect();
  try {
    await client.query('BEGIN');
    await client.query('LOCK TABLE models');
    const { rowCount } = await client.query('SELECT FROM models LIMIT 1');
    if (rowCount === 0) for (const addStep of DEMO_STEPS) await addStep(client, backend);
    await client.query('COMMIT');
  } finally {
    client.release(true);
  }
}
