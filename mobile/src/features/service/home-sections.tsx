import type { Home } from '@vos/domain/home/contract';
import { StyleSheet, View } from 'react-native';
import { spacing, useColors } from '../../ui/theme';
import { AppointmentCard } from './appointment/appointment-card';
import { ServiceButton } from './service-button';
import { ServiceDueRow } from './service-due-row';

export function NextAppointmentCard({ home }: { home: Home }) {
  const [appointment] = home.appointments;
  return appointment ? <AppointmentCard appointment={appointment} /> : null;
}

/** Below a vehicle's card on Home, inside the same surface. */
export function VehicleServiceRow({ vehicle }: { vehicle: Home['vehicles'][number] }) {
  const colors = useColors();
  return (
    <View style={[styles.row, { borderColor: colors.border }]}>
      <ServiceDueRow serviceDue={vehicle.serviceDue} />
      <View style={styles.action}>
        <ServiceButton
          variant="secondary"
          vehicleId={vehicle.id}
          appointmentId={vehicle.appointmentId}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderTopWidth: StyleSheet.hairlineWidth },
  action: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
