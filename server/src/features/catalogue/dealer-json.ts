import { buildJsonObject } from '../../db/json';
import { dealers } from './tables';

export const dealerJson = buildJsonObject({
  id: dealers.id,
  name: dealers.name,
  city: dealers.city,
  phone: dealers.phone,
  lat: dealers.lat,
  lng: dealers.lng,
});
