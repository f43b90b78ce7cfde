import { formatPlace, type Place } from '@vos/domain/places/places';
import { searchPlaces } from '@vos/domain/places/search-places';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo } from 'react';
import { useLanguage, useStrings } from '../../../i18n/use-strings';
import { Card } from '../../../ui/card';
import { EmptyState } from '../../../ui/empty-state';
import { ListRow } from '../../../ui/list-row';
import { Section } from '../../../ui/section';
import { PlacesCredit } from '../../places/places-credit';
import { wizardStrings } from './strings';

const TOWN_COUNT = 3;

interface NoCentresProps {
  search: string;
  onSelectTown: (town: Place) => void;
}

/** Offers the towns that `search` names, since centres match only as staff spelled them, in English. */
export function NoCentres({ search, onSelectTown }: NoCentresProps) {
  const t = useStrings(wizardStrings);
  const language = useLanguage();
  const towns = useMemo(() => searchPlaces(search, TOWN_COUNT), [search]);

  if (towns.length === 0)
    return <EmptyState icon={SearchX} title={t('noCentresTitle')} text={t('noCentresText')} />;
  return (
    <Section title={t('centresNearTown')}>
      <Card flush>
        {towns.map((town) => (
          <ListRow
            key={town.id}
            icon={MapPin}
            title={formatPlace(town, language)}
            onPress={() => onSelectTown(town)}
          />
        ))}
      </Card>
      <PlacesCredit />
    </Section>
  );
}
