import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { StatusChip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { radii, spacing, useColors } from '../../ui/theme';
import { vehicleStrings } from './strings';

export function NumberPlate({ regNo }: { regNo: string | null }) {
  const t = useStrings(vehicleStrings);
  const colors = useColors();
  if (!regNo) return <StatusChip icon={Clock} tone="muted" label={t('registrationPending')} />;

  return (
    <View style={[styles.plate, { borderColor: colors.outline, backgroundColor: colors.surface }]}>
      <Text variant="tag" style={styles.number}>
        {regNo}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  plate: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.small,
  },
  number: { fontWeight: '700', letterSpacing: 0.8 },
});
