import { errors } from '@vos/domain/errors';
import { MAX_LANDMARK_LENGTH } from '@vos/domain/values/limits';
import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { Stack } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { LandmarkSuggestions } from './landmark-suggestions';
import { roadsideStrings } from './strings';
import type { RoadsideFlow } from './use-roadside-flow';

interface LandmarkFieldProps {
  flow: RoadsideFlow;
  scrollTo: (y: number) => void;
}

export function LandmarkField({ flow: { snapshot, send }, scrollTo }: LandmarkFieldProps) {
  const t = useStrings(roadsideStrings);
  const missingText = useStrings(errors.ROADSIDE_LOCATION_MISSING);
  const { landmark, pickedSuggestion, locationResult } = snapshot.context;
  const hasFix = locationResult?.status === 'found';
  const isMissing = snapshot.matches({ request: { editing: 'missingLocation' } });

  // On a small phone, the error and the suggestions are otherwise below the fold or the keyboard.
  const [offsetY, setOffsetY] = useState(0);
  const scrollToField = useEffectEvent(() => scrollTo(offsetY));
  useEffect(() => {
    if (isMissing) scrollToField();
  }, [isMissing, offsetY]);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => scrollToField());
    return () => subscription.remove();
  }, []);

  return (
    <Stack gap="sm" onLayout={({ nativeEvent }) => setOffsetY(nativeEvent.layout.y)}>
      <TextField
        label={t(hasFix ? 'landmarkOptional' : 'landmark')}
        hint={t('landmarkHint')}
        error={isMissing ? missingText : undefined}
        value={landmark}
        maxLength={MAX_LANDMARK_LENGTH}
        autoCorrect={false}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(text) => send({ type: 'typeLandmark', landmark: text })}
      />
      {!hasFix && landmark !== '' && (
        <LandmarkSuggestions
          text={landmark}
          pickedId={pickedSuggestion?.id}
          onPick={(suggestion) => send({ type: 'pickSuggestion', suggestion })}
        />
      )}
    </Stack>
  );
}
