import { useNavigation } from '@react-navigation/native';
import type { Vehicle } from '@vos/domain/vehicles/contract';
import { useStrings } from '../../../i18n/use-strings';
import { Button } from '../../../ui/button';
import { CarPicture } from '../../../ui/car/car-picture';
import { Choice, ChoiceMark } from '../../../ui/choice';
import { Row, Stack } from '../../../ui/layout';
import { PagedList } from '../../../ui/paged-list';
import { Text } from '../../../ui/text';
import { NumberPlate } from '../../vehicles/number-plate';
import { useVehicleList } from '../../vehicles/queries';
import { useLiveAppointments } from '../queries';
import { StepScreen, type StepProps } from './step-screen';
import { wizardStrings } from './strings';

function VehicleChoice({ vehicle, context, send }: StepProps & { vehicle: Vehicle }) {
  const t = useStrings(wizardStrings);
  const navigation = useNavigation();
  const appointment = useLiveAppointments().data?.items.find(
    ({ vehicleId }) => vehicleId === vehicle.id,
  );
  const isSelected = vehicle.id === context.vehicle.id;

  function selectVehicle(): void {
    if (appointment) navigation.navigate('AppointmentDetail', { id: appointment.id });
    else send({ type: 'SELECT_VEHICLE', vehicle });
  }

  return (
    <Choice isSelected={isSelected} onSelect={selectVehicle}>
      <Stack gap="sm">
        <Row gap="md">
          <ChoiceMark isSelected={isSelected} />
          <Stack fill gap="xs">
            <Text variant="heading">{vehicle.model}</Text>
            <NumberPlate regNo={vehicle.regNo} />
          </Stack>
          <CarPicture bodyStyle={vehicle.bodyStyle} colour={vehicle.colour} width="32%" />
        </Row>
        {appointment && (
          <Text variant="caption" color="muted">
            {t('alreadyBooked')}
          </Text>
        )}
      </Stack>
    </Choice>
  );
}

export function VehicleStep({ context, send }: StepProps) {
  const t = useStrings(wizardStrings);
  const query = useVehicleList();
  const footer = (
    <Button
      label={t('next')}
      onPress={() => send({ type: 'SELECT_VEHICLE', vehicle: context.vehicle })}
    />
  );

  return (
    <StepScreen step="vehicle" context={context} send={send} scrolls={false} footer={footer}>
      <PagedList
        query={query}
        renderItem={(vehicle) => <VehicleChoice vehicle={vehicle} context={context} send={send} />}
        empty={null}
      />
    </StepScreen>
  );
}
