import type { Booking } from '@vos/domain/bookings/contract';
import { hasPosition } from '@vos/domain/values/position';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useFormatters } from '../../i18n/use-formatters';
import { useStrings } from '../../i18n/use-strings';
import type { MapMarker } from '../../ports/map';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { MapArea } from '../../ui/map-area';
import { deliveryStrings } from './delivery-strings';

export function DeliveryMap({ booking: { lastPosition, dealer } }: { booking: Booking }) {
  const t = useStrings(deliveryStrings);
  const { formatInstant } = useFormatters();
  if (!lastPosition || !hasPosition(lastPosition)) return null;

  const leg = t(`leg.${lastPosition.leg}`);
  const markers: MapMarker[] = [
    { ...lastPosition, title: t('carMarker', { leg }), isHighlighted: true },
  ];
  if (hasPosition(dealer)) markers.push({ ...dealer, title: dealer.name });

  return (
    <Card flush>
      <MapArea
        label={t('map')}
        markers={markers}
        focus={markers}
        style={{ height: 220 }}
        fallback={null}
      />
      <ListRow
        icon={MapPin}
        title={t('lastPosition', { leg })}
        subtitle={formatInstant(lastPosition.at)}
      />
    </Card>
  );
}
