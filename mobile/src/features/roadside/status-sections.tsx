import type { RoadsideRequest } from '@vos/domain/roadside/contract';
import { formatPhone } from '@vos/domain/values/phone';
import { hasPosition } from '@vos/domain/values/position';
import Share2 from 'lucide-react-native/icons/share-2';
import { useStrings } from '../../i18n/use-strings';
import { ignoreError } from '../../lib/ignore-error';
import { useServices } from '../../ports/services';
import { CallButton } from '../../ui/call-button';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { formatCoordinates, LandmarkRow, PositionRow } from './location-rows';
import { isPrecise } from './request-draft';
import { statusStrings } from './status-strings';
import { roadsideStrings } from './strings';

const MAP_LINK_PREFIX = 'https://www.google.com/maps/search/?api=1&query=';

export function ResponderCard({
  request: { responderName, responderPhone },
}: {
  request: RoadsideRequest;
}) {
  const t = useStrings(statusStrings);
  if (!responderName && !responderPhone) return null;

  return (
    <Card>
      <Stack>
        <Text variant="caption" color="muted">
          {t('responder')}
        </Text>
        {responderName ? <Text variant="heading">{responderName}</Text> : null}
        {responderPhone ? <Text selectable>{formatPhone(responderPhone)}</Text> : null}
      </Stack>
      {responderPhone ? <CallButton number={responderPhone} label={t('callResponder')} /> : null}
    </Card>
  );
}

function useShareText(request: RoadsideRequest): string {
  const t = useStrings(statusStrings);
  const translateRoadside = useStrings(roadsideStrings);
  const vehicle = [request.model, request.regNo].filter(Boolean).join(', ');
  const lines = [t('shareIntro', { vehicle }), request.landmark];
  if (hasPosition(request)) {
    const link = MAP_LINK_PREFIX + formatCoordinates(request, ',');
    lines.push(isPrecise(request) ? link : translateRoadside('approximate', { position: link }));
  }
  return lines.filter(Boolean).join('\n');
}

export function LocationCard({ request }: { request: RoadsideRequest }) {
  const t = useStrings(statusStrings);
  const { launcher } = useServices();
  const shareText = useShareText(request);

  return (
    <Card flush>
      {hasPosition(request) && <PositionRow location={request} />}
      <LandmarkRow location={request} />
      <ListRow
        icon={Share2}
        title={t('share')}
        subtitle={t('shareHint')}
        onPress={() => void launcher.shareText(shareText).catch(ignoreError)}
      />
    </Card>
  );
}
