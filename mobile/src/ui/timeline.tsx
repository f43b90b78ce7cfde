import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { defineStrings } from '../i18n/define-strings';
import { useStrings } from '../i18n/use-strings';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Text } from './text';
import { spacing, useColors } from './theme';

const strings = defineStrings({
  en: { complete: 'Done', current: 'Current step', upcoming: 'Not yet', cancelled: 'Stopped' },
  hi: { complete: 'पूरा हुआ', current: 'अभी यहाँ', upcoming: 'अभी बाकी', cancelled: 'रुक गया' },
});

interface TimelineItem {
  title: string;
  caption?: string;
  state: 'complete' | 'current' | 'upcoming' | 'cancelled';
}

function StepMarker({ state }: Pick<TimelineItem, 'state'>) {
  const t = useStrings(strings);
  const colors = useColors();
  const stateStyle = {
    complete: { borderColor: colors.accent, backgroundColor: colors.accent },
    current: { borderColor: colors.accent },
    upcoming: { borderColor: colors.border },
    cancelled: { borderColor: colors.muted, backgroundColor: colors.muted },
  }[state];

  return (
    <View role="img" aria-label={t(state)} style={[styles.marker, stateStyle]}>
      {state === 'complete' && <Icon glyph={Check} color="onAccent" size={14} />}
      {state === 'cancelled' && <Icon glyph={X} color="onAccent" size={14} />}
      {state === 'current' && <View style={[styles.dot, { backgroundColor: colors.accent }]} />}
    </View>
  );
}

export function Timeline({ items }: { items: TimelineItem[] }) {
  const colors = useColors();
  return (
    <View role="list">
      {items.map(({ title, caption, state }, index) => {
        const nextItem = items[index + 1];
        const lineColor = nextItem?.state === 'upcoming' ? colors.border : colors.accent;
        return (
          <Row key={title} role="listitem" accessible gap="md" align="stretch">
            <Stack align="center">
              <StepMarker state={state} />
              {nextItem && <View style={[styles.line, { backgroundColor: lineColor }]} />}
            </Stack>
            <Stack fill style={nextItem && { paddingBottom: spacing.lg }}>
              <Text
                variant={state === 'upcoming' ? 'body' : 'label'}
                color={state === 'upcoming' ? 'muted' : 'text'}
              >
                {title}
              </Text>
              {caption ? (
                <Text variant="caption" color="muted">
                  {caption}
                </Text>
              ) : null}
            </Stack>
          </Row>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: 22,
    height: 22,
    borderRadius: 11,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: 10, height: 10, borderRadius: 5 },
  line: { flex: 1, width: 2 },
});
