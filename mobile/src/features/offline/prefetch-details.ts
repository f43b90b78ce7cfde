import type { QueryClient } from '@tanstack/react-query';
import type { BookingSummary } from '@vos/domain/bookings/contract';
import { FINAL_STAGES } from '@vos/domain/bookings/stages';
import type { Home } from '@vos/domain/home/contract';
import { PAGE_SIZE } from '@vos/domain/values/limits';
import type { ApiClient } from '../../api/create-api-client';
import { getBookingListQuery, getBookingQuery } from '../bookings/queries';
import { getRoadsideRequestQuery } from '../roadside/queries';
import { getAllCentresQuery, getAppointmentQuery } from '../service/queries';
import { getVehicleListQuery, getVehicleQuery } from '../vehicles/queries';
import { getPurchaseQuery } from '../warranty/queries';
import { copyToCache, fetchIfOutdated, matchesSummary } from './cache-entries';

interface Clients {
  api: ApiClient;
  queryClient: QueryClient;
}

function copyWholeRecords({ api, queryClient }: Clients, home: Home, updatedAt: number): void {
  for (const appointment of home.appointments)
    copyToCache(queryClient, getAppointmentQuery(api, appointment.id), appointment, updatedAt);
  for (const request of home.roadsideRequests)
    copyToCache(queryClient, getRoadsideRequestQuery(api, request.id), request, updatedAt);

  const nextOffset = home.vehicles.length < PAGE_SIZE ? null : PAGE_SIZE;
  const vehicleList = { pages: [{ items: home.vehicles, nextOffset }], pageParams: [0] };
  copyToCache(queryClient, getVehicleListQuery(api), vehicleList, updatedAt);
}

async function prefetchBooking({ api, queryClient }: Clients, summary: BookingSummary) {
  const options = { ...getBookingQuery(api, summary.id), staleTime: 0 };
  await fetchIfOutdated(
    queryClient,
    options.queryKey,
    (booking) => matchesSummary(booking, summary),
    () => queryClient.query(options),
  );
}

async function prefetchVehicle(
  { api, queryClient }: Clients,
  { appointmentId, ...summary }: Home['vehicles'][number],
  home: Home,
) {
  const appointment = home.appointments.find(({ id }) => id === appointmentId) ?? null;
  const options = { ...getVehicleQuery(api, summary.id), staleTime: 0 };
  const state = await fetchIfOutdated(
    queryClient,
    options.queryKey,
    (vehicle) => matchesSummary(vehicle, { ...summary, appointment }),
    () => queryClient.query(options),
  );
  if (!state?.data) return;
  for (const purchase of state.data.warrantyPurchases)
    copyToCache(queryClient, getPurchaseQuery(api, purchase.id), purchase, state.dataUpdatedAt);
}

function isFinal({ stage }: BookingSummary): boolean {
  return FINAL_STAGES.includes(stage);
}

function describeOpenBookings(bookings: BookingSummary[]): string {
  return bookings
    .flatMap((booking) => (isFinal(booking) ? [] : [booking.id, booking.stage]))
    .join();
}

async function prefetchPastBookings(clients: Clients, home: Home) {
  const { api, queryClient } = clients;
  const options = { ...getBookingListQuery(api), staleTime: 0 };
  const state = await fetchIfOutdated(
    queryClient,
    options.queryKey,
    ({ pages }) =>
      describeOpenBookings(pages.flatMap((page) => page.items)) ===
      describeOpenBookings(home.bookings),
    () => queryClient.infiniteQuery(options),
  );
  for (const booking of state?.data?.pages[0]?.items.filter(isFinal) ?? [])
    await prefetchBooking(clients, booking);
}

/**
 * Caches the screens that `home` leads to. Requests run one at a time, which leaves a slow link free
 * for what the customer does meanwhile.
 */
export async function prefetchDetails(clients: Clients, home: Home, updatedAt: number) {
  copyWholeRecords(clients, home, updatedAt);
  for (const booking of home.bookings) await prefetchBooking(clients, booking);
  for (const vehicle of home.vehicles) await prefetchVehicle(clients, vehicle, home);
  if (home.hasPastBookings) await prefetchPastBookings(clients, home);
  // Fetched once, so that a landmark can match a centre's name without waiting at the roadside.
  if (home.vehicles.length > 0)
    await clients.queryClient.query({ ...getAllCentresQuery(clients.api), staleTime: 'static' });
}
