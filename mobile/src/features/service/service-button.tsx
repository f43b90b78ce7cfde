import { useNavigation } from '@react-navigation/native';
import { useStrings } from '../../i18n/use-strings';
import { Button, type ButtonProps } from '../../ui/button';
import { WriteButton } from '../../ui/write-button';
import { serviceStrings } from './strings';

interface ServiceButtonProps extends Pick<ButtonProps, 'variant'> {
  vehicleId: string;
  appointmentId: string | null;
}

/** Opens booking, or the vehicle's live appointment, which would block a second one. */
export function ServiceButton({ vehicleId, appointmentId, variant }: ServiceButtonProps) {
  const t = useStrings(serviceStrings);
  const navigation = useNavigation();

  return appointmentId ? (
    <Button
      variant={variant}
      label={t('viewAppointment')}
      onPress={() => navigation.navigate('AppointmentDetail', { id: appointmentId })}
    />
  ) : (
    <WriteButton
      variant={variant}
      label={t('book')}
      onPress={() => navigation.navigate('BookService', { vehicleId })}
    />
  );
}
