import { Type, type Static, type TSchema } from '@sinclair/typebox';

// Schema constructors are capitalized nouns, as TypeBox's own are.

export const Id = Type.String({
  format: 'uuid',
  pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$',
});
export const IdParams = Type.Object({ id: Id });
export const Timestamp = Type.String({ format: 'date-time' });
export const CalendarDate = Type.String({
  format: 'date',
  pattern: '^(19|20)',
  description: 'A day in Asia/Kolkata',
});
export const Paise = Type.Integer({ minimum: 0, maximum: Number.MAX_SAFE_INTEGER });
export const Latitude = Type.Number({ minimum: -90, maximum: 90 });
export const Longitude = Type.Number({ minimum: -180, maximum: 180 });

/** Request text. Refuses NUL and unpaired surrogates, which PostgreSQL cannot store. */
export function Text(maxLength: number) {
  return Type.String({ maxLength, pattern: '^[^\\u0000\\ud800-\\udfff]*$' });
}

export function StringEnum<const Values extends readonly string[]>(values: Values) {
  return Type.Unsafe<Values[number]>({ type: 'string', enum: values });
}

/** Emits a `type` array, since the response serializer validates each value under an `anyOf`. */
export function Nullable<Schema extends TSchema>(schema: Schema) {
  const values = schema.enum as unknown[] | undefined;
  return Type.Unsafe<Static<Schema> | null>({
    ...schema,
    type: [schema.type, 'null'],
    ...(values && { enum: [...values, null] }),
  });
}
