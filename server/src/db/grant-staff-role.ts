import { sql } from 'drizzle-orm';
import { ConfigurationError } from '../settings';
import { runTransaction, type Database } from './database';

/** Privileges in GRANT syntax by table name, such as `{ users: ['SELECT (id)', 'UPDATE (phone)'] }`. */
export type StaffGrants = Record<string, string[]>;

async function checkStaffRole(db: Database, roleName: string): Promise<void> {
  const { rows } = await db.execute<{ isOwner: boolean }>(sql`
    SELECT pg_has_role(oid, current_user, 'USAGE') AS "isOwner"
    FROM pg_roles
    WHERE rolname = ${roleName}
  `);
  if (!rows[0]) throw new ConfigurationError(`Role ${roleName} does not exist: create it first`);
  if (rows[0].isOwner) {
    throw new ConfigurationError(
      `Role ${roleName} has the privileges of the server's own role: create a separate one for staff`,
    );
  }
}

/** Replaces the table privileges of the existing role `roleName` with `grants`. */
export async function grantStaffRole(
  db: Database,
  roleName: string,
  grants: StaffGrants[],
): Promise<void> {
  await checkStaffRole(db, roleName);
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
