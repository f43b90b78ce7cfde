import { useInfiniteQuery } from '@tanstack/react-query';
import type { Home } from '@vos/domain/home/contract';
import type { Vehicle } from '@vos/domain/vehicles/contract';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useApi, useConnection } from '../../api/context';
import { useStrings } from '../../i18n/use-strings';
import { getVehicleListQuery } from '../vehicles/queries';
import { CallOnlyContent, type CallOnlyReason } from './call-only-content';
import { RequestForm } from './request-form';
import { isUnconfirmed, type RoadsideSnapshot } from './roadside-machine';
import type { RoadsideStatusParams } from './roadside-status-screen';
import { SheetActions } from './sheet-actions';
import { SheetFrame } from './sheet-frame';
import { roadsideStrings } from './strings';
import { useRoadsideFlow } from './use-roadside-flow';
import { LiveRequestLink } from './vehicle-sections';

interface RoadsideSheetProps {
  /** Undefined while Home has nothing loaded or cached. The sheet then fetches the vehicles. */
  home: Home | undefined;
  onClose: () => void;
  onShowStatus: (params: RoadsideStatusParams) => void;
}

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

export function RoadsideSheet({ home, onClose, onShowStatus }: RoadsideSheetProps) {
  const t = useStrings(roadsideStrings);
  const scrollRef = useRef<ScrollView>(null);
  const hasNetwork = useConnection((connection) => connection.hasNetwork);
  const vehicleList = useInfiniteQuery({ ...getVehicleListQuery(useApi()), enabled: !home });
  const vehicles = home?.vehicles ?? vehicleList.data?.pages.flatMap(({ items }) => items);

  const flow = useRoadsideFlow(vehicles?.[0], onShowStatus);
  const vehicle =
    vehicles?.find(({ id }) => id === flow.snapshot.context.vehicleId) ?? vehicles?.[0];
  const liveRequest = home?.roadsideRequests.find(({ vehicleId }) => vehicleId === vehicle?.id);
  const callOnlyReason = getCallOnlyReason(flow.snapshot, hasNetwork, vehicles);

  return (
    <SheetFrame
      title={t('title')}
      scrollRef={scrollRef}
      onClose={onClose}
      footer={<SheetActions flow={flow} canRequest={!callOnlyReason} hasNetwork={hasNetwork} />}
    >
      {callOnlyReason ? (
        <CallOnlyContent reason={callOnlyReason} vehicle={vehicle} draft={flow.snapshot.context} />
      ) : (
        <>
          {liveRequest && <LiveRequestLink onPress={() => onShowStatus({ id: liveRequest.id })} />}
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
