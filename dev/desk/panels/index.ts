import type { StaffPanel } from '../staff-panel';
import { bookingPanels } from './bookings';
import { documentPanels } from './documents';
import { roadsidePanels } from './roadside';
import { servicePanels } from './service';
import { vehiclePanels } from './vehicles';
import { warrantyPanels } from './warranty';

export const staffPanels: StaffPanel[] = [
  ...bookingPanels,
  ...documentPanels,
  ...vehiclePanels,
  ...servicePanels,
  ...roadsidePanels,
  ...warrantyPanels,
];
