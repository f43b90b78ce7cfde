import { Type, type Static } from '@sinclair/typebox';

/** An RFC 9457 problem document. */
export const Problem = Type.Object({
  type: Type.String(),
  title: Type.String(),
  status: Type.Integer(),
  code: Type.String(),
  detail: Type.Optional(Type.String()),
  retryAfterSeconds: Type.Optional(Type.Integer()),
  attemptsLeft: Type.Optional(Type.Integer()),
  existingId: Type.Optional(Type.String({ description: 'The record that blocks this request' })),
});
export type Problem = Static<typeof Problem>;

export type ProblemExtensions = Omit<Problem, 'type' | 'title' | 'status' | 'code'>;
