import type { WaitingListEntry } from '@vos/domain/service/schemas';
import Bell from 'lucide-react-native/icons/bell';
import { useStrings } from '../../../i18n/use-strings';
import { useServices } from '../../../ports/services';
import { FailureNotice, Notice } from '../../../ui/notice';
import { WriteButton } from '../../../ui/write-button';
import { useToggleWaitingList } from '../mutations';
import { slotStrings } from './strings';

interface FullDayProps extends Omit<WaitingListEntry, 'id'> {
  entries: WaitingListEntry[];
}

export function FullDay({ entries, ...target }: FullDayProps) {
  const t = useStrings(slotStrings);
  const { device } = useServices();
  const entry = entries.find(
    ({ vehicleId, day }) => vehicleId === target.vehicleId && day === target.day,
  );
  const toggleWaitingList = useToggleWaitingList(target, entry?.id);

  return (
    <>
      {entry ? (
        <Notice tone="success" icon={Bell} text={t('waitingText')} />
      ) : (
        <Notice text={t('fullText')} />
      )}
      <FailureNotice error={toggleWaitingList.error} />
      <WriteButton
        variant={entry ? 'text' : 'secondary'}
        icon={entry ? undefined : Bell}
        label={t(entry ? 'leaveWaitingList' : 'joinWaitingList')}
        isBusy={toggleWaitingList.isPending}
        onPress={() => toggleWaitingList.mutate(device.generateUuid())}
      />
    </>
  );
}
