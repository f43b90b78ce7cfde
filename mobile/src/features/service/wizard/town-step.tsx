import { formatPlace, listPlaces } from '@vos/domain/places/places';
import { searchPlaces } from '@vos/domain/places/search-places';
import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useDeferredValue, useMemo, useState } from 'react';
import { useLanguage, useStrings } from '../../../i18n/use-strings';
import { Card } from '../../../ui/card';
import { ListRow } from '../../../ui/list-row';
import { Notice } from '../../../ui/notice';
import { Screen } from '../../../ui/screen';
import { TextField } from '../../../ui/text-field';
import { PlacesCredit } from '../../places/places-credit';
import type { StepProps } from './step-screen';
import { wizardStrings } from './strings';

const TOWN_COUNT = 8;

export function TownStep({ send }: StepProps) {
  const t = useStrings(wizardStrings);
  const language = useLanguage();
  const [searchText, setSearchText] = useState('');
  const search = useDeferredValue(searchText.trim());
  const towns = useMemo(
    () => (search ? searchPlaces(search, TOWN_COUNT) : listPlaces().slice(0, TOWN_COUNT)),
    [search],
  );

  return (
    <Screen title={t('chooseTown')}>
      <TextField
        label={t('searchTowns')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_NAME_LENGTH}
        autoFocus
        autoCorrect={false}
        enterKeyHint="search"
      />
      {towns.length === 0 && <Notice text={t('noTowns')} />}
      <Card flush>
        {!search && (
          <ListRow
            icon={LocateFixed}
            title={t('useLocation')}
            onPress={() => send({ type: 'USE_LOCATION' })}
          />
        )}
        {towns.map((town) => (
          <ListRow
            key={town.id}
            title={formatPlace(town, language)}
            onPress={() => send({ type: 'SELECT_TOWN', town })}
          />
        ))}
      </Card>
      <PlacesCredit />
    </Screen>
  );
}
