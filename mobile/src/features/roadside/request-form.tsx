import type { Vehicle } from '@vos/domain/vehicles/contract';
import { commonStrings } from '../../i18n/common-strings';
import { useStrings } from '../../i18n/use-strings';
import { ignoreError } from '../../lib/ignore-error';
import { useServices } from '../../ports/services';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Deferred } from '../../ui/deferred';
import { Row } from '../../ui/layout';
import { IssuePicker } from './issue-picker';
import { LandmarkField } from './landmark-field';
import { DraftPositionRow } from './location-rows';
import { roadsideStrings } from './strings';
import type { RoadsideFlow } from './use-roadside-flow';
import { VehiclePicker, VehicleRow } from './vehicle-sections';

interface RequestFormProps {
  flow: RoadsideFlow;
  vehicles: Vehicle[];
  scrollTo: (y: number) => void;
}

function LocationRecovery({ flow: { snapshot, send } }: { flow: RoadsideFlow }) {
  const t = useStrings(roadsideStrings);
  const translateCommon = useStrings(commonStrings);
  const { launcher } = useServices();
  const status = snapshot.context.locationResult?.status;
  if (status !== 'denied' && status !== 'disabled') return null;

  return (
    <Row wrap justify="flex-end">
      {status === 'denied' && (
        <Button
          variant="text"
          label={translateCommon('openSettings')}
          onPress={() => void launcher.openSettings().catch(ignoreError)}
        />
      )}
      <Button
        variant="text"
        label={t('retryLocation')}
        onPress={() => send({ type: 'retryLocation' })}
      />
    </Row>
  );
}

export function RequestForm({ flow, vehicles, scrollTo }: RequestFormProps) {
  const { context } = flow.snapshot;
  const onlyVehicle = vehicles.length === 1 ? vehicles[0] : undefined;
  const isLandmarkOptional = !context.isLandmarkOffered && context.locationResult !== undefined;
  const landmarkField = <LandmarkField flow={flow} scrollTo={scrollTo} />;

  return (
    <>
      {!onlyVehicle && (
        <VehiclePicker
          vehicles={vehicles}
          selectedId={context.vehicleId}
          onSelect={(vehicleId) => flow.send({ type: 'selectVehicle', vehicleId })}
        />
      )}
      <Card flush>
        {onlyVehicle && <VehicleRow vehicle={onlyVehicle} />}
        <DraftPositionRow draft={context} />
        <LocationRecovery flow={flow} />
      </Card>
      {context.isLandmarkOffered && landmarkField}
      <IssuePicker
        selectedIssue={context.issue}
        onSelect={(issue) => flow.send({ type: 'selectIssue', issue })}
      />
      {isLandmarkOptional && <Deferred>{landmarkField}</Deferred>}
    </>
  );
}
