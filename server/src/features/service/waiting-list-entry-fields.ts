import { waitingListEntries as entries } from './tables';

export const waitingListEntryFields = {
  id: entries.id,
  vehicleId: entries.vehicleId,
  centreId: entries.centreId,
  day: entries.day,
};
