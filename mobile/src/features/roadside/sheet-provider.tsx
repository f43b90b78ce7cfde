import { useNavigation } from '@react-navigation/native';
import type { Home } from '@vos/domain/home/contract';
import { Activity, useCallback, useState, type PropsWithChildren } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { createRequiredContext } from '../../lib/create-required-context';
import { useHasPainted } from '../../ui/deferred';
import { useCrashReporter } from '../crash-reports/crash-reporter';
import { RoadsideSheet } from './roadside-sheet';
import type { RoadsideStatusParams } from './roadside-status-screen';

/** What Home has loaded, so that the sheet opens without a request of its own. */
interface SheetData {
  home: Home | undefined;
}

const [OpenSheetContext, useOpenRoadsideSheet] =
  createRequiredContext<(data: SheetData) => void>('OpenSheetContext');

export { useOpenRoadsideSheet };

/**
 * Shows the sheet over `children`. While closed, it is rendered in advance inside a hidden `Activity`,
 * which runs no effect: the phone is not located, and nothing is requested, before the sheet opens.
 */
export function RoadsideSheetProvider({ home, children }: PropsWithChildren<SheetData>) {
  const navigation = useNavigation();
  const { addTrailEntry } = useCrashReporter();
  const hasPainted = useHasPainted();
  // Fixed at opening, so that a refresh of Home moves no target.
  const [openedData, setOpenedData] = useState<SheetData>();
  const [closeCount, setCloseCount] = useState(0);
  const isOpen = openedData !== undefined;
  const sheetHome = isOpen ? openedData.home : home;

  const openSheet = useCallback(
    (data: SheetData) => {
      addTrailEntry('RoadsideSheet');
      setOpenedData(data);
    },
    [addTrailEntry],
  );

  function closeSheet(): void {
    addTrailEntry('Home');
    Keyboard.dismiss();
    setOpenedData(undefined);
    setCloseCount((count) => count + 1);
  }

  function showStatus(params: RoadsideStatusParams): void {
    closeSheet();
    navigation.navigate('RoadsideStatus', params);
  }

  return (
    <OpenSheetContext value={openSheet}>
      <View aria-hidden={isOpen} collapsable={false} style={styles.background}>
        {children}
      </View>
      <View aria-hidden={!isOpen} style={isOpen ? StyleSheet.absoluteFill : styles.closed}>
        {(hasPainted || isOpen) && (
          <Activity mode={isOpen ? 'visible' : 'hidden'}>
            <RoadsideSheet
              // A new key restarts the machine, with a new idempotency key and default vehicle.
              key={[closeCount, sheetHome?.vehicles[0]?.id].join()}
              home={sheetHome}
              onClose={closeSheet}
              onShowStatus={showStatus}
            />
          </Activity>
        )}
      </View>
    </OpenSheetContext>
  );
}

const styles = StyleSheet.create({ background: { flex: 1 }, closed: { display: 'none' } });
