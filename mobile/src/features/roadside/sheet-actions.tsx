import { Keyboard, StyleSheet, View } from 'react-native';
import { useStrings } from '../../i18n/use-strings';
import { Button } from '../../ui/button';
import { CallButton, HelplineButton } from '../../ui/call-button';
import { Row } from '../../ui/layout';
import { FailureNotice } from '../../ui/notice';
import { isCallHighlighted } from './roadside-machine';
import { roadsideStrings } from './strings';
import type { RoadsideFlow } from './use-roadside-flow';

const EMERGENCY_NUMBER = '112';

interface SheetActionsProps {
  flow: RoadsideFlow;
  canRequest: boolean;
  hasNetwork: boolean;
}

export function EmergencyButton() {
  const t = useStrings(roadsideStrings);
  return (
    <CallButton
      variant="destructive"
      number={EMERGENCY_NUMBER}
      label={t('callEmergency', { number: EMERGENCY_NUMBER })}
    />
  );
}

export function SheetActions({
  flow: { snapshot, send },
  canRequest,
  hasNetwork,
}: SheetActionsProps) {
  const t = useStrings(roadsideStrings);
  const isCallPrimary = !canRequest || isCallHighlighted(snapshot);

  function submitRequest() {
    Keyboard.dismiss();
    send({ type: 'submit' });
  }

  return (
    <>
      {canRequest && <FailureNotice error={snapshot.context.failure} />}
      {hasNetwork && snapshot.context.issue === 'ACCIDENT' && <EmergencyButton />}
      <Row wrap gap="sm" align="flex-end">
        <View style={styles.action}>
          <HelplineButton variant={isCallPrimary ? 'roadside' : 'secondary'} />
        </View>
        {canRequest && (
          <View style={styles.action}>
            <Button
              variant={isCallPrimary ? 'secondary' : 'roadside'}
              label={t('requestHelp')}
              isBusy={!snapshot.matches({ request: 'editing' })}
              onPress={submitRequest}
            />
          </View>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, maxWidth: '100%' } });
