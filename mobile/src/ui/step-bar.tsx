import { View } from 'react-native';
import { Row } from './layout';
import { useColors } from './theme';

/** Decorative: the text beside it names the step. */
export function StepBar({ stepCount, reachedCount }: { stepCount: number; reachedCount: number }) {
  const colors = useColors();
  return (
    <Row aria-hidden gap="xs">
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 4,
            borderRadius: 2,
            backgroundColor: index < reachedCount ? colors.accent : colors.border,
          }}
        />
      ))}
    </Row>
  );
}
