import { sql } from 'drizzle-orm';
import { buildJsonObject } from '../../db/json';
import { users } from './tables';

export const userJson = buildJsonObject({
  id: users.id,
  // Never null for a signed-in customer: detaching a phone ends its sessions.
  phone: sql<string>`${users.phone}`,
  name: users.name,
  email: users.email,
  language: users.language,
  mutedCategories: users.mutedCategories,
  createdAt: users.createdAt,
});
