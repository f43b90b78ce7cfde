import { buildCalendarEvent } from '@vos/domain/service/calendar-event';
import type { Appointment, ServiceCentre } from '@vos/domain/service/schemas';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useLanguage, useStrings } from '../../../i18n/use-strings';
import { useServices } from '../../../ports/services';
import { Button, type ButtonProps } from '../../../ui/button';
import { Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { appointmentStrings } from './strings';

interface LaunchButtonProps extends Omit<ButtonProps, 'onPress'> {
  launchApp: () => Promise<void>;
  failureText: string;
}

function LaunchButton({ launchApp, failureText, ...props }: LaunchButtonProps) {
  const [hasFailed, setHasFailed] = useState(false);

  function handlePress(): void {
    setHasFailed(false);
    launchApp().catch(() => setHasFailed(true));
  }

  return (
    <Stack gap="sm">
      {hasFailed && <Notice tone="error" text={failureText} />}
      <Button {...props} onPress={handlePress} />
    </Stack>
  );
}

export function DirectionsButton({ centre: { lat, lng } }: { centre: ServiceCentre }) {
  const t = useStrings(appointmentStrings);
  const { launcher } = useServices();
  return (
    <LaunchButton
      icon={Navigation}
      label={t('directions')}
      failureText={t('directionsFailed')}
      launchApp={() =>
        launcher.openUrl(`https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}`)
      }
    />
  );
}

export function CalendarButton({ appointment }: { appointment: Appointment }) {
  const t = useStrings(appointmentStrings);
  const language = useLanguage();
  const { calendar } = useServices();
  return (
    <LaunchButton
      variant="secondary"
      icon={CalendarPlus}
      label={t('addToCalendar')}
      failureText={t('calendarFailed')}
      launchApp={() => calendar.openNewEvent(buildCalendarEvent(appointment, language))}
    />
  );
}
