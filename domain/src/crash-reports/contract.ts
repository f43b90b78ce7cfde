import { Type, type Static } from '@sinclair/typebox';
import type { Endpoints } from '../http/endpoint';
import { Id, StringEnum } from '../http/schemas';
import { LABEL_PATTERN, MAX_FRAME_COUNT, MAX_TRAIL_LENGTH, REPORT_KINDS } from './report-fields';

const Label = Type.String({ pattern: LABEL_PATTERN.source });
const SourceOffset = Type.Integer({ minimum: 0, maximum: 99_999_999 });

// `date-time` alone admits the year 0000 and leap seconds, which PostgreSQL and `Date` refuse.
const UtcTimestamp = Type.String({
  format: 'date-time',
  pattern: '^(19|20).{8}T.{6}[0-5]\\d(\\.\\d{1,3})?Z$',
});

const TrailEntry = Type.Object({
  at: UtcTimestamp,
  name: Type.String({ ...Label, description: 'A screen that was shown, or a route that failed' }),
  code: Type.Optional(Label),
});
export type TrailEntry = Static<typeof TrailEntry>;

const CrashReport = Type.Object({
  id: Id,
  kind: StringEnum(REPORT_KINDS),
  code: Label,
  occurredAt: UtcTimestamp,
  appVersion: Type.String({ pattern: '^\\d{1,4}(\\.\\d{1,4}){0,2}$' }),
  platform: Label,
  frames: Type.Array(Type.Object({ name: Label, line: SourceOffset, column: SourceOffset }), {
    maxItems: MAX_FRAME_COUNT,
  }),
  trail: Type.Array(TrailEntry, { maxItems: MAX_TRAIL_LENGTH, description: 'Oldest first' }),
});
export type CrashReport = Static<typeof CrashReport>;

export const crashReportContract = {
  'POST /crash-reports': {
    summary: 'Report a crash, a failed upload or a failed payment. A repeated `id` is ignored',
    access: 'public',
    body: CrashReport,
    maxBodyBytes: 16 * 1024,
    errors: ['RATE_LIMITED'],
  },
} satisfies Endpoints;
