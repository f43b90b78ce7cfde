import { Type, type Static } from '@sinclair/typebox';
import { Id, Latitude, Longitude, Nullable } from '../http/schemas';

export const Dealer = Type.Object({
  id: Id,
  name: Type.String(),
  city: Type.String(),
  phone: Type.String(),
  lat: Nullable(Latitude),
  lng: Nullable(Longitude),
});
export type Dealer = Static<typeof Dealer>;
