import { findNearestPlace } from '@vos/domain/places/find-nearest-place';
import { formatPlace } from '@vos/domain/places/places';
import { hasPosition, type Position } from '@vos/domain/values/position';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Signpost from 'lucide-react-native/icons/signpost';
import { useMemo } from 'react';
import { useFormatters } from '../../i18n/use-formatters';
import { useLanguage, useStrings } from '../../i18n/use-strings';
import { useHasPainted } from '../../ui/deferred';
import { ListRow } from '../../ui/list-row';
import {
  getDraftLocation,
  isPrecise,
  type RequestDraft,
  type RequestLocation,
} from './request-draft';
import { roadsideStrings } from './strings';

const MAX_NEAR_DISTANCE_KM = 3;
const COORDINATE_DECIMALS = 5;

export function formatCoordinates({ lat, lng }: Position, separator = ', '): string {
  return [lat, lng].map((degrees) => degrees.toFixed(COORDINATE_DECIMALS)).join(separator);
}

function usePositionName({ lat, lng }: Position): string {
  const t = useStrings(roadsideStrings);
  const language = useLanguage();
  const { formatKilometres } = useFormatters();
  // The first lookup parses the list of places, so it runs after the first paint.
  const isPainted = useHasPainted();
  const nearest = useMemo(
    () => (isPainted ? findNearestPlace({ lat, lng }) : undefined),
    [isPainted, lat, lng],
  );
  if (!nearest) return t('yourLocation');

  const place = formatPlace(nearest.place, language);
  if (nearest.distanceKm <= MAX_NEAR_DISTANCE_KM) return t('nearPlace', { place });
  return t('awayFromPlace', { place, distance: formatKilometres(Math.round(nearest.distanceKm)) });
}

export function PositionRow({ location }: { location: RequestLocation & Position }) {
  const t = useStrings(roadsideStrings);
  const coordinates = formatCoordinates(location);
  return (
    <ListRow
      icon={MapPin}
      tone={isPrecise(location) ? 'accent' : 'warning'}
      title={usePositionName(location)}
      subtitle={isPrecise(location) ? coordinates : t('approximate', { position: coordinates })}
    />
  );
}

export function LandmarkRow({ location: { landmark } }: { location: RequestLocation }) {
  const t = useStrings(roadsideStrings);
  return landmark ? <ListRow icon={Signpost} title={landmark} subtitle={t('landmark')} /> : null;
}

/** The position that would be sent, or why there is none. */
export function DraftPositionRow({ draft }: { draft: RequestDraft }) {
  const t = useStrings(roadsideStrings);
  const location = getDraftLocation(draft);
  if (hasPosition(location)) return <PositionRow location={location} />;

  const status = draft.locationResult?.status;
  if (status === 'denied' || status === 'disabled') {
    return (
      <ListRow
        icon={MapPinOff}
        tone="warning"
        title={t(`location.${status}`)}
        subtitle={t('giveLandmark')}
      />
    );
  }
  return (
    <ListRow icon={LocateFixed} tone="muted" title={t('locating')} subtitle={t('locatingHint')} />
  );
}
