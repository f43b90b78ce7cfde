import { sql, type SQLWrapper } from 'drizzle-orm';
import { limitRows, selectMany } from '../../db/json';
import { buildOwnRequestClauses, isRequestLive, requestJson } from './select-requests';
import { roadsideRequests } from './tables';

export function selectHomeRoadsideFields(userId: SQLWrapper) {
  return {
    roadsideRequests: selectMany(
      requestJson,
      sql`
        ${buildOwnRequestClauses(userId, isRequestLive)}
        ORDER BY ${roadsideRequests.createdAt} DESC
        ${limitRows()}`,
    ),
  };
}
