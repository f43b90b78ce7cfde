export const REPORT_KINDS = ['CRASH', 'UPLOAD_FAILED', 'PAYMENT_FAILED'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const MAX_TRAIL_LENGTH = 30;
export const MAX_FRAME_COUNT = 20;

/** A screen, route, error class or error code. Without digits it can hold no number or position. */
export const LABEL_PATTERN = /^[A-Za-z_$ /:.-]{1,80}$/;

// Hermes and V8: "    at name (file:line:column)", or "    at file:line:column".
const STACK_FRAME = /^ +at (?:(.+?) \()?.*:(\d{1,8}):(\d{1,8})\)?$/gm;

export function toLabel(text: string | undefined): string {
  return text && LABEL_PATTERN.test(text) ? text : 'unknown';
}

/** Returns the class and call sites of a thrown value. Its message may quote personal data. */
export function describeError(error: unknown) {
  if (!(error instanceof Error)) return { code: typeof error, frames: [] };
  const callSites = (error.stack ?? '').replace(error.message, '');
  const frames = [...callSites.matchAll(STACK_FRAME)].map(([, name, line, column]) => ({
    name: toLabel(name),
    line: Number(line),
    column: Number(column),
  }));
  return { code: toLabel(error.name), frames: frames.slice(0, MAX_FRAME_COUNT) };
}
