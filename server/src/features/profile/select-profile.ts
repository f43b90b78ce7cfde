import { sql, type SQLWrapper } from 'drizzle-orm';
import { selectOne } from '../../db/json';
import { users } from '../auth/tables';
import { userJson } from '../auth/user-json';

export function selectProfile(userId: SQLWrapper) {
  return selectOne(userJson, sql`FROM ${users} WHERE ${users.id} = ${userId}`);
}
