import type { ServiceCentre } from '@vos/domain/service/schemas';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../i18n/use-strings';
import { Button } from '../../../ui/button';
import { MapArea } from '../../../ui/map-area';
import { Notice } from '../../../ui/notice';
import { Sheet } from '../../../ui/sheet';
import { radii } from '../../../ui/theme';
import { CentreSummary } from './centre-summary';
import type { StepProps } from './step-screen';
import { wizardStrings } from './strings';

const MAX_MARKER_COUNT = 100;
const FOCUSED_CENTRE_COUNT = 3;

/** Shown above the list, which is therefore what remains if the map fails. */
export function CentreMap({ centres, context, send }: StepProps & { centres: ServiceCentre[] }) {
  const t = useStrings(wizardStrings);
  const [pressedId, setPressedId] = useState<string>();
  const pressedCentre = centres.find(({ id }) => id === pressedId);
  const markers = centres.slice(0, MAX_MARKER_COUNT).map(({ id, name, lat, lng }) => ({
    id,
    lat,
    lng,
    title: name,
    isHighlighted: id === pressedId,
  }));

  return (
    <>
      <MapArea
        label={t('mapLabel')}
        style={styles.map}
        markers={markers}
        focus={context.origin ? markers.slice(0, FOCUSED_CENTRE_COUNT) : markers}
        onMarkerPress={setPressedId}
        fallback={<Notice text={t('mapFailed')} />}
      />
      {pressedCentre && (
        <Sheet title={t('centreTitle')} onClose={() => setPressedId(undefined)}>
          <CentreSummary centre={pressedCentre} origin={context.origin} />
          <Button
            label={t('chooseCentre')}
            onPress={() => send({ type: 'SELECT_CENTRE', centre: pressedCentre })}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 280, borderRadius: radii.card, overflow: 'hidden' },
});
