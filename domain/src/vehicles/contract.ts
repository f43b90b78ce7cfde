import { Type, type Static } from '@sinclair/typebox';
import { BODY_STYLES } from '../catalogue/body-styles';
import type { Endpoints } from '../http/endpoint';
import { Page, PageQuery } from '../http/page';
import { CalendarDate, Id, Nullable, StringEnum } from '../http/schemas';

export const Vehicle = Type.Object({
  id: Id,
  regNo: Nullable(Type.String()),
  vin: Type.String(),
  model: Type.String(),
  variant: Type.String(),
  colour: Type.String(),
  bodyStyle: StringEnum(BODY_STYLES),
  deliveredOn: CalendarDate,
  odometerKm: Type.Integer(),
});
export type Vehicle = Static<typeof Vehicle>;

export const vehicleContract = {
  'GET /vehicles': {
    summary: "List the customer's vehicles, newest first",
    query: PageQuery,
    response: Page(Vehicle),
  },
} satisfies Endpoints;
