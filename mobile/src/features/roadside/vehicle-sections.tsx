import type { Vehicle } from '@vos/domain/vehicles/contract';
import CarFront from 'lucide-react-native/icons/car-front';
import Siren from 'lucide-react-native/icons/siren';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { Choice, ChoiceMark } from '../../ui/choice';
import { Row, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { NumberPlate } from '../vehicles/number-plate';
import { roadsideStrings } from './strings';

export function VehicleRow({ vehicle: { regNo, vin, model, colour } }: { vehicle: Vehicle }) {
  return (
    <ListRow
      icon={CarFront}
      title={regNo ?? vin}
      subtitle={[model, colour].filter(Boolean).join(' · ')}
    />
  );
}

interface VehiclePickerProps {
  vehicles: Vehicle[];
  selectedId: string | undefined;
  onSelect: (vehicleId: string) => void;
}

export function VehiclePicker({ vehicles, selectedId, onSelect }: VehiclePickerProps) {
  const t = useStrings(roadsideStrings);
  return (
    <Stack role="radiogroup" aria-label={t('vehicle')} gap="sm">
      {vehicles.map(({ id, model, regNo }) => (
        <Choice key={id} isSelected={id === selectedId} onSelect={() => onSelect(id)}>
          <Row gap="md">
            <ChoiceMark isSelected={id === selectedId} />
            <Row fill wrap gap="xs" justify="space-between">
              <Text variant="label">{model}</Text>
              <NumberPlate regNo={regNo} />
            </Row>
          </Row>
        </Choice>
      ))}
    </Stack>
  );
}

/** Leaves "Request help" in place: the cache may be stale, so the server decides. */
export function LiveRequestLink({ onPress }: { onPress: () => void }) {
  const t = useStrings(roadsideStrings);
  return (
    <Card flush>
      <ListRow
        icon={Siren}
        tone="warning"
        title={t('alreadyRequested')}
        subtitle={t('viewStatus')}
        onPress={onPress}
      />
    </Card>
  );
}
