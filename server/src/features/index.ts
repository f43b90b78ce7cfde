import type { Feature } from '../feature';
import { appConfigFeature } from './app-config/feature';
import { authFeature } from './auth/feature';
import { bookingDetailFeature } from './booking-detail/feature';
import { bookingFeature } from './bookings/feature';
import { catalogueFeature } from './catalogue/feature';
import { crashReportFeature } from './crash-reports/feature';
import { documentFeature } from './documents/feature';
import { homeFeature } from './home/feature';
import { notificationFeature } from './notifications/feature';
import { privacyFeature } from './privacy/feature';
import { profileFeature } from './profile/feature';
import { pushFeature } from './push/feature';
import { reminderFeature } from './reminders/feature';
import { roadsideFeature } from './roadside/feature';
import { serviceFeature } from './service/feature';
import { vehicleDetailFeature } from './vehicle-detail/feature';
import { vehicleFeature } from './vehicles/feature';
import { warrantyFeature } from './warranty/feature';

export const features: Feature[] = [
  appConfigFeature,
  authFeature,
  profileFeature,
  catalogueFeature,
  vehicleFeature,
  bookingFeature,
  documentFeature,
  serviceFeature,
  roadsideFeature,
  warrantyFeature,
  reminderFeature,
  notificationFeature,
  pushFeature,
  crashReportFeature,
  homeFeature,
  bookingDetailFeature,
  vehicleDetailFeature,
  privacyFeature,
];

export const staffGrants = features.map((feature) => feature.staffGrants ?? {});
