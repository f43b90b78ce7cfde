import { useQuery } from '@tanstack/react-query';
import {
  createLandmarkSuggester,
  type LandmarkSuggestion,
} from '@vos/domain/roadside/suggest-landmarks';
import { useDeferredValue, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { useApi } from '../../api/context';
import { useLanguage, useStrings } from '../../i18n/use-strings';
import { Choice, ChoiceMark } from '../../ui/choice';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PlacesCredit } from '../places/places-credit';
import { getAllCentresQuery } from '../service/queries';
import { roadsideStrings } from './strings';

interface LandmarkSuggestionsProps {
  text: string;
  pickedId: string | undefined;
  /** Gets undefined when the owner taps the picked suggestion again. */
  onPick: (suggestion: LandmarkSuggestion | undefined) => void;
}

function useSuggestions(text: string): LandmarkSuggestion[] {
  const language = useLanguage();
  const { data: centres } = useQuery(getAllCentresQuery(useApi()));
  const deferredText = useDeferredValue(text, '');
  const suggestLandmarks = useMemo(
    () => createLandmarkSuggester(centres ?? [], language),
    [centres, language],
  );
  return useMemo(() => suggestLandmarks(deferredText), [suggestLandmarks, deferredText]);
}

export function LandmarkSuggestions({ text, pickedId, onPick }: LandmarkSuggestionsProps) {
  const t = useStrings(roadsideStrings);
  const suggestions = useSuggestions(text);
  if (suggestions.length === 0) return null;

  function toggleSuggestion(suggestion: LandmarkSuggestion) {
    Keyboard.dismiss();
    onPick(suggestion.id === pickedId ? undefined : suggestion);
  }

  return (
    <>
      <Text variant="label">{t('suggestions')}</Text>
      <Stack role="radiogroup" aria-label={t('suggestions')} gap="sm">
        {suggestions.map((suggestion) => (
          <Choice
            key={suggestion.id}
            isSelected={suggestion.id === pickedId}
            onSelect={() => toggleSuggestion(suggestion)}
          >
            <Row gap="md">
              <ChoiceMark isSelected={suggestion.id === pickedId} />
              <Text>{suggestion.label}</Text>
            </Row>
          </Choice>
        ))}
      </Stack>
      <PlacesCredit />
    </>
  );
}
