import type { Vehicle } from '@vos/domain/vehicles/contract';
import { useMachine } from '@xstate/react';
import { useEffect, useState } from 'react';
import { useServices } from '../../ports/services';
import { useRequestHelp } from './queries';
import { roadsideMachine, type RoadsideEvent, type RoadsideSnapshot } from './roadside-machine';

export interface RoadsideFlow {
  snapshot: RoadsideSnapshot;
  send: (event: RoadsideEvent) => void;
}

/** Runs the machine while the sheet is open. Closing the sheet stops its retries. */
export function useRoadsideFlow(
  defaultVehicle: Vehicle | undefined,
  onConfirmed: RoadsideSnapshot['context']['onConfirmed'],
): RoadsideFlow {
  const { locator, device } = useServices();
  const sendRequest = useRequestHelp();
  const [idempotencyKey] = useState(() => device.generateUuid());
  const [snapshot, send] = useMachine(roadsideMachine, {
    input: { vehicleId: defaultVehicle?.id, locator, idempotencyKey, sendRequest, onConfirmed },
  });

  // With nothing cached, the vehicles arrive after the machine has started.
  const lateVehicleId = snapshot.context.vehicleId ? undefined : defaultVehicle?.id;
  useEffect(() => {
    if (lateVehicleId) send({ type: 'selectVehicle', vehicleId: lateVehicleId });
  }, [send, lateVehicleId]);

  return { snapshot, send };
}
