import { Type, type TSchema } from '@sinclair/typebox';
import { Nullable } from './schemas';

export const PageQuery = Type.Object({
  offset: Type.Integer({ minimum: 0, maximum: 1_000_000, default: 0 }),
});

export function Page<Item extends TSchema>(item: Item) {
  return Type.Object({
    items: Type.Array(item),
    nextOffset: Nullable(Type.Integer({ description: 'Null on the last page' })),
  });
}
