import { BOX_SCALE, type Box } from '@vos/domain/documents/box';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import FoldHorizontal from 'lucide-react-native/icons/fold-horizontal';
import FoldVertical from 'lucide-react-native/icons/fold-vertical';
import UnfoldHorizontal from 'lucide-react-native/icons/unfold-horizontal';
import UnfoldVertical from 'lucide-react-native/icons/unfold-vertical';
import { useStrings } from '../../../i18n/use-strings';
import { IconButton } from '../../../ui/icon-button';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { BOTTOM_RIGHT, moveBox, moveCorner } from './edit-box';
import { captureStrings } from './strings';

const STEP = 30;

const MOVES = [
  { name: 'moveLeft', icon: ArrowLeft, offset: { x: -STEP, y: 0 } },
  { name: 'moveRight', icon: ArrowRight, offset: { x: STEP, y: 0 } },
  { name: 'moveUp', icon: ArrowUp, offset: { x: 0, y: -STEP } },
  { name: 'moveDown', icon: ArrowDown, offset: { x: 0, y: STEP } },
] as const;

const RESIZES = [
  { name: 'widen', icon: UnfoldHorizontal, offset: { x: STEP, y: 0 } },
  { name: 'narrow', icon: FoldHorizontal, offset: { x: -STEP, y: 0 } },
  { name: 'heighten', icon: UnfoldVertical, offset: { x: 0, y: STEP } },
  { name: 'shorten', icon: FoldVertical, offset: { x: 0, y: -STEP } },
] as const;

interface BoxAdjusterProps {
  box: Box;
  onChange: (box: Box) => void;
}

function toPercentages({ left, top, right, bottom }: Box) {
  const toPercent = (edge: number) => Math.round((edge / BOX_SCALE) * 100);
  return {
    left: toPercent(left),
    top: toPercent(top),
    right: toPercent(right),
    bottom: toPercent(bottom),
  };
}

export function BoxAdjuster({ box, onChange }: BoxAdjusterProps) {
  const t = useStrings(captureStrings);
  return (
    <Stack>
      <Row wrap justify="center">
        <Row>
          {MOVES.map(({ name, icon, offset }) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(name)}
              onPress={() => onChange(moveBox(box, offset))}
            />
          ))}
        </Row>
        <Row>
          {RESIZES.map(({ name, icon, offset }) => (
            <IconButton
              key={name}
              icon={icon}
              label={t(name)}
              onPress={() => onChange(moveCorner(box, BOTTOM_RIGHT, offset))}
            />
          ))}
        </Row>
      </Row>
      <Text variant="caption" color="muted" align="center" aria-live="polite">
        {t('boxPosition', toPercentages(box))}
      </Text>
    </Stack>
  );
}
