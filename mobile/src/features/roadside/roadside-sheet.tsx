import type { StaticScreenProps } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { RoadsideRequest } from '@vos/domain/roadside/contract';
import type { Vehicle } from '@vos/domain/vehicles/contract';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useApi, useConnection } from '../../api/context';
import { useStrings } from '../../i18n/use-strings';
import { getVehicleListQuery } from '../vehicles/queries';
import { CallOnlyContent, type CallOnlyReason } from './call-only-content';
import { RequestForm } from './request-form';
import { isUnconfirmed, type RoadsideSnapshot } from './roadside-machine';
import { SheetActions } from './sheet-actions';
import { SheetFrame } from './sheet-frame';
import { roadsideStrings } from './strings';
import { useRoadsideFlow } from './use-roadside-flow';
import { LiveRequestLink } from './vehicle-sections';

/** What Home has loaded, so that the sheet opens without a request of its own. */
export type RoadsideSheetParams = Partial<{ vehicles: Vehicle[]; liveRequests: RoadsideRequest[] }>;

function getCallOnlyReason(
  snapshot: RoadsideSnapshot,
  hasNetwork: boolean,
  vehicles: Vehicle[] | undefined,
): CallOnlyReason | undefined {
  if (isUnconfirmed(snapshot)) return 'unconfirmed';
  // An unreachable server is no reason: on a weak signal, the next attempt may get through.
  if (!hasNetwork) return 'offline';
  if (!vehicles) return 'vehiclesUnknown';
  return vehicles.length === 0 ? 'noVehicle' : undefined;
}

export function RoadsideSheet({ route: { params } }: StaticScreenProps<RoadsideSheetParams>) {
  const t = useStrings(roadsideStrings);
  const scrollRef = useRef<ScrollView>(null);
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  const vehicleList = useInfiniteQuery({
    ...getVehicleListQuery(useApi()),
    enabled: !params.vehicles,
  });
  const vehicles = params.vehicles ?? vehicleList.data?.pages.flatMap(({ items }) => items);

  const flow = useRoadsideFlow(vehicles?.[0]);
  const vehicle =
    vehicles?.find(({ id }) => id === flow.snapshot.context.vehicleId) ?? vehicles?.[0];
  const liveRequest = params.liveRequests?.find(({ vehicleId }) => vehicleId === vehicle?.id);
  const callOnlyReason = getCallOnlyReason(flow.snapshot, hasNetwork, vehicles);

  return (
    <SheetFrame
      title={t('title')}
      scrollRef={scrollRef}
      footer={<SheetActions flow={flow} canRequest={!callOnlyReason} hasNetwork={hasNetwork} />}
    >
      {callOnlyReason ? (
        <CallOnlyContent reason={callOnlyReason} vehicle={vehicle} draft={flow.snapshot.context} />
      ) : (
        <>
          {liveRequest && <LiveRequestLink id={liveRequest.id} />}
          <RequestForm
            flow={flow}
            vehicles={vehicles ?? []}
            scrollTo={(y) => scrollRef.current?.scrollTo({ y })}
          />
        </>
      )}
    </SheetFrame>
  );
}
