import Trash from 'lucide-react-native/icons/trash';
import { useStrings } from '../../../i18n/use-strings';
import { Button } from '../../../ui/button';
import { Choice } from '../../../ui/choice';
import { IconButton } from '../../../ui/icon-button';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { BoxAdjuster } from './box-adjuster';
import { ButtonPair } from './button-pair';
import {
  addBox,
  canAddBox,
  removeSelectedBox,
  replaceBox,
  SUGGESTED_BOXES,
  type RedactionProps,
} from './redaction';
import { captureStrings } from './strings';

function BoxPicker({ redaction, onChange }: RedactionProps) {
  const t = useStrings(captureStrings);
  return (
    <Row role="radiogroup" aria-label={t('boxes')} gap="sm" wrap fill>
      {redaction.boxes.map((_, index) => (
        <Choice
          key={index}
          isSelected={index === redaction.selectedIndex}
          onSelect={() => onChange({ ...redaction, selectedIndex: index })}
        >
          <Text variant="label">{t('boxName', { number: index + 1 })}</Text>
        </Choice>
      ))}
    </Row>
  );
}

/** Does by buttons all that a drag on the photo does, for screen readers and unsteady hands. */
export function RedactionControls({ redaction, onChange }: RedactionProps) {
  const t = useStrings(captureStrings);
  const { boxes, selectedIndex } = redaction;
  const selectedBox = boxes[selectedIndex];

  const renderAddButton = (name: keyof typeof SUGGESTED_BOXES) => (
    <Button
      variant="secondary"
      label={t(`cover.${name}`)}
      disabledReason={canAddBox(redaction) ? undefined : t('tooManyBoxes')}
      onPress={() => onChange(addBox(redaction, SUGGESTED_BOXES[name]))}
    />
  );

  return (
    <>
      <Stack>
        <Text variant="label" role="heading">
          {t('aadhaarTitle')}
        </Text>
        <Text variant="caption" color="muted">
          {t(selectedBox ? 'checkBoxes' : 'aadhaarText')}
        </Text>
      </Stack>
      <ButtonPair>
        {renderAddButton('digits')}
        {renderAddButton('qrCode')}
      </ButtonPair>
      {selectedBox && (
        <>
          <Row>
            <BoxPicker redaction={redaction} onChange={onChange} />
            <IconButton
              icon={Trash}
              label={t('removeBox')}
              onPress={() => onChange(removeSelectedBox(redaction))}
            />
          </Row>
          <BoxAdjuster
            box={selectedBox}
            onChange={(box) => onChange(replaceBox(redaction, selectedIndex, box))}
          />
        </>
      )}
    </>
  );
}
