import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { commonStrings } from '../../../i18n/common-strings';
import { useStrings } from '../../../i18n/use-strings';
import { IconButton } from '../../../ui/icon-button';
import { Stack } from '../../../ui/layout';
import { Screen, type ScreenProps } from '../../../ui/screen';
import { StepBar } from '../../../ui/step-bar';
import { Text } from '../../../ui/text';
import { spacing } from '../../../ui/theme';
import { serviceStrings } from '../strings';
import type { WizardEvent } from './book-service-machine';
import { wizardStrings } from './strings';
import type { WizardContext } from './wizard-context';

const STEPS = ['vehicle', 'centre', 'details', 'slot', 'review'] as const;

export interface StepProps {
  context: WizardContext;
  send: (event: WizardEvent) => void;
}

interface StepScreenProps extends Omit<ScreenProps, 'title'>, StepProps {
  step: (typeof STEPS)[number];
}

export function StepScreen({ step, context, send, children, ...props }: StepScreenProps) {
  const t = useStrings(wizardStrings);
  const title = useStrings(serviceStrings)('book');
  const closeLabel = useStrings(commonStrings)('close');
  const steps = context.canChooseVehicle ? STEPS : STEPS.slice(1);
  const stepNumber = steps.indexOf(step) + 1;

  return (
    <Screen
      {...props}
      title={title}
      action={<IconButton icon={X} label={closeLabel} onPress={() => send({ type: 'EXIT' })} />}
    >
      <Stack gap="sm" style={props.scrolls === false && styles.padded}>
        <StepBar stepCount={steps.length} reachedCount={stepNumber} />
        <Stack accessible role="heading" aria-live="polite">
          <Text variant="caption" color="muted">
            {t('stepCount', { stepNumber, stepCount: steps.length })}
          </Text>
          <Text variant="heading">{t(`step.${step}`)}</Text>
        </Stack>
      </Stack>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
