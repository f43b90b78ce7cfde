import { FlashList } from '@shopify/flash-list';
import type { Place } from '@vos/domain/places/places';
import { MAX_NAME_LENGTH } from '@vos/domain/values/limits';
import { normalizeTypedText } from '@vos/domain/values/typed-text';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '../../../i18n/use-strings';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { Row, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/notice';
import { QueryContent } from '../../../ui/query-content';
import { Text } from '../../../ui/text';
import { TextField } from '../../../ui/text-field';
import { spacing } from '../../../ui/theme';
import { useCentreList } from '../queries';
import { CentreMap } from './centre-map';
import { CentreSummary } from './centre-summary';
import { NoCentres } from './no-centres';
import { StepScreen, type StepProps } from './step-screen';
import { wizardStrings } from './strings';
import { useDebouncedValue } from './use-debounced-value';
import type { WizardContext } from './wizard-context';

const SEARCH_DELAY_MS = 250;

function SortOrderNote({ origin }: Pick<WizardContext, 'origin'>) {
  const t = useStrings(wizardStrings);
  const language = useLanguage();
  if (origin === undefined) return <Notice text={t('locating')} />;
  if (origin === null) return <Notice text={t('noLocation')} />;
  return (
    <Text variant="caption" color="muted">
      {origin.town ? t('nearTown', { town: origin.town.name[language] }) : t('nearYou')}
    </Text>
  );
}

export function CentreStep({
  context,
  send,
  isWaitingForPosition,
}: StepProps & { isWaitingForPosition: boolean }) {
  const t = useStrings(wizardStrings);
  const { origin } = context;
  const [searchText, setSearchText] = useState('');
  const [isMapShown, setIsMapShown] = useState(false);
  const search = useDebouncedValue(normalizeTypedText(searchText), SEARCH_DELAY_MS);
  const query = useCentreList(origin ?? undefined, search, !isWaitingForPosition);

  const centres = query.data?.pages.flatMap((page) => page.items) ?? [];
  const lastUsed = search ? null : query.data?.pages[0]?.lastUsed;
  const listedCentres = lastUsed
    ? [lastUsed, ...centres.filter(({ id }) => id !== lastUsed.id)]
    : centres;

  function selectTown(town: Place): void {
    setSearchText('');
    send({ type: 'SELECT_TOWN', town });
  }

  const header = (
    <Stack gap="md">
      <TextField
        label={t('searchCentres')}
        value={searchText}
        onChangeText={setSearchText}
        maxLength={MAX_NAME_LENGTH}
        autoCorrect={false}
        enterKeyHint="search"
      />
      <Row gap="sm" wrap>
        <View style={styles.action}>
          <Button
            variant="secondary"
            icon={MapPin}
            label={t('chooseTown')}
            onPress={() => send({ type: 'CHANGE_TOWN' })}
          />
        </View>
        <View style={styles.action}>
          <Button
            variant="secondary"
            icon={MapIcon}
            label={t(isMapShown ? 'hideMap' : 'showMap')}
            onPress={() => setIsMapShown(!isMapShown)}
          />
        </View>
      </Row>
      <QueryContent query={query}>
        {() =>
          centres.length === 0 ? (
            <NoCentres search={search} onSelectTown={selectTown} />
          ) : (
            <>
              {isMapShown && <CentreMap centres={centres} context={context} send={send} />}
              <SortOrderNote origin={origin} />
            </>
          )
        }
      </QueryContent>
    </Stack>
  );

  return (
    <StepScreen step="centre" context={context} send={send} scrolls={false}>
      <FlashList
        data={listedCentres}
        keyExtractor={(centre) => centre.id}
        renderItem={({ item: centre }) => (
          <View style={styles.item}>
            <Card onPress={() => send({ type: 'SELECT_CENTRE', centre })}>
              <CentreSummary centre={centre} origin={origin} isLastUsed={centre === lastUsed} />
            </Card>
          </View>
        )}
        ListHeaderComponent={header}
        onEndReached={() =>
          void (query.hasNextPage && query.fetchNextPage({ cancelRefetch: false }))
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xl },
  action: { flexGrow: 1, maxWidth: '100%' },
  item: { paddingTop: spacing.sm },
});
