import { StackActions, useNavigation, usePreventRemove } from '@react-navigation/native';
import type { Vehicle } from '@vos/domain/vehicles/contract';
import { useMachine } from '@xstate/react';
import { useEffect } from 'react';
import type { SnapshotFrom } from 'xstate';
import { useStrings } from '../../../i18n/use-strings';
import { useServices } from '../../../ports/services';
import { Button } from '../../../ui/button';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { useBookAppointment } from '../mutations';
import { bookServiceMachine } from './book-service-machine';
import { CentreStep } from './centre-step';
import { DetailsStep } from './details-step';
import { ReviewStep } from './review-step';
import { SlotStep } from './slot-step';
import type { StepProps } from './step-screen';
import { wizardStrings } from './strings';
import { TownStep } from './town-step';
import { VehicleStep } from './vehicle-step';
import type { WizardStart } from './wizard-context';

interface CurrentStepProps extends Pick<StepProps, 'send'> {
  state: SnapshotFrom<typeof bookServiceMachine>;
  vehicles: Vehicle[];
}

function CurrentStep({ state, send, vehicles }: CurrentStepProps) {
  const { context } = state;
  const { centre, slotStart, odometerKm } = context;
  const props = { context, send };

  if (state.matches('vehicle')) return <VehicleStep {...props} />;
  if (state.matches('town')) return <TownStep {...props} />;
  if (state.matches('centre'))
    return (
      <CentreStep
        {...props}
        isWaitingForPosition={state.matches({ centre: { locating: 'blocking' } })}
      />
    );
  if (state.matches('details')) {
    // Staff may have changed the odometer since the vehicle was chosen.
    const vehicle = vehicles.find(({ id }) => id === context.vehicle.id) ?? context.vehicle;
    return (
      <DetailsStep
        {...props}
        storedKm={vehicle.odometerKm}
        isConfirmingJump={state.matches({ details: 'confirmingJump' })}
      />
    );
  }
  if (state.matches('slot') && centre) return <SlotStep {...props} centre={centre} />;
  if (state.matches('exited') || !centre || !slotStart || odometerKm === undefined) return null;
  return (
    <ReviewStep
      {...props}
      answers={{ centre, slotStart, odometerKm }}
      isSubmitting={!state.matches('review')}
    />
  );
}

function ExitSheet({ send }: Pick<StepProps, 'send'>) {
  const t = useStrings(wizardStrings);
  const stayInWizard = () => send({ type: 'STAY' });
  return (
    <Sheet title={t('exitTitle')} onClose={stayInWizard}>
      <Text>{t('exitText')}</Text>
      <Button label={t('stay')} onPress={stayInWizard} />
      <Button variant="destructive" label={t('exit')} onPress={() => send({ type: 'EXIT' })} />
    </Sheet>
  );
}

/**
 * Makes the header's arrow, Android's back button and iOS's swipe go back one step. A component,
 * because `usePreventRemove` renders its caller again on mount.
 */
function BackInterceptor({
  isEnabled,
  send,
}: Pick<StepProps, 'send'> & { isEnabled: boolean }): null {
  usePreventRemove(isEnabled, () => send({ type: 'BACK' }));
  return null;
}

export function BookServiceWizard({
  start,
  vehicles,
}: {
  start: WizardStart;
  vehicles: Vehicle[];
}) {
  const navigation = useNavigation();
  const { locator, device } = useServices();
  const bookAppointment = useBookAppointment().mutateAsync;
  const [state, send] = useMachine(bookServiceMachine, {
    input: { ...start, locator, device, bookAppointment },
  });
  const isDone = state.status === 'done';
  const { appointmentId, isConfirmingExit } = state.context;

  useEffect(() => {
    if (appointmentId)
      navigation.dispatch(StackActions.replace('AppointmentDetail', { id: appointmentId }));
    else if (isDone) navigation.goBack();
  }, [isDone, appointmentId, navigation]);

  return (
    <>
      <BackInterceptor isEnabled={!isDone} send={send} />
      <CurrentStep state={state} send={send} vehicles={vehicles} />
      {isConfirmingExit && !isDone && <ExitSheet send={send} />}
    </>
  );
}
