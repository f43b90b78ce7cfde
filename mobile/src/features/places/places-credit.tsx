import { defineStrings } from '../../i18n/define-strings';
import { useStrings } from '../../i18n/use-strings';
import { Text } from '../../ui/text';

const strings = defineStrings({
  en: { credit: 'Place names from GeoNames (CC BY 4.0)' },
  hi: { credit: 'जगहों के नाम GeoNames से (CC BY 4.0)' },
});

/** The attribution that the licence of the bundled places requires. */
export function PlacesCredit() {
  const t = useStrings(strings);
  return (
    <Text variant="caption" color="muted">
      {t('credit')}
    </Text>
  );
}
