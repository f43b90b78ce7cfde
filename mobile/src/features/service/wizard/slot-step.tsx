import type { ServiceCentre } from '@vos/domain/service/schemas';
import { FailureNotice } from '../../../ui/notice';
import { QueryContent } from '../../../ui/query-content';
import { Text } from '../../../ui/text';
import { useSlots } from '../queries';
import { SlotPicker } from '../slots/slot-picker';
import { StepScreen, type StepProps } from './step-screen';

export function SlotStep({ context, send, centre }: StepProps & { centre: ServiceCentre }) {
  const query = useSlots(centre.id);
  return (
    <StepScreen step="slot" context={context} send={send} onRefresh={query.refetch}>
      <Text color="muted">{centre.name}</Text>
      <FailureNotice error={context.failure} />
      <QueryContent query={query}>
        {(slots) => (
          <SlotPicker
            slots={slots}
            centre={centre}
            vehicleId={context.vehicle.id}
            initialDay={context.day}
            selectedStart={context.slotStart}
            onSelect={(slotStart) => send({ type: 'SELECT_SLOT', slotStart })}
          />
        )}
      </QueryContent>
    </StepScreen>
  );
}
