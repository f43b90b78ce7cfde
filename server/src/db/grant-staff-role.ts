import { sql } from 'drizzle-orm';
import { runTransaction, type Database } from './database';

/** Privileges in GRANT syntax by table name, such as `{ users: ['SELECT (id)', 'UPDATE (phone)'] }`. */
export type StaffGrants = Record<string, string[]>;

/** Replaces the table privileges of the existing role `roleName` with `grants`. */
export async function grantStaffRole(
  db: Database,
  roleName: string,
  grants: StaffGrants[],
): Promise<void> {
  const role = sql.identifier(roleName);
  await runTransaction(db, async (tx) => {
    await tx.execute(sql`REVOKE ALL ON ALL TABLES IN SCHEMA public FROM ${role}`);
    await tx.execute(sql`GRANT USAGE ON SCHEMA public TO ${role}`);
    for (const [table, privileges] of grants.flatMap((featureGrants) =>
      Object.entries(featureGrants),
    )) {
      await tx.execute(
        sql`GRANT ${sql.raw(privileges.join(', '))} ON ${sql.identifier(table)} TO ${role}`,
      );
    }
  });
}
