import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState } from 'react';
import { bookingDetailScreens } from '../features/booking-detail/screens';
import { bookingScreens } from '../features/bookings/screens';
import { useCrashReporter } from '../features/crash-reports/crash-reporter';
import { documentScreens } from '../features/documents/screens';
import { useMarkTargetRead } from '../features/notifications/queries';
import { notificationScreens } from '../features/notifications/screens';
import { privacyScreens } from '../features/privacy/screens';
import { profileScreens } from '../features/profile/screens';
import { roadsideScreens } from '../features/roadside/screens';
import { serviceScreens } from '../features/service/screens';
import { vehicleDetailScreens } from '../features/vehicle-detail/screens';
import { warrantyScreens } from '../features/warranty/screens';
import { useColors, type Colors } from '../ui/theme';
import { MainScreen } from './main-screen';
import type { PendingTarget } from './use-pending-target';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: {
      Tabs: { screen: MainScreen },
      ...bookingScreens,
      ...bookingDetailScreens,
      ...documentScreens,
      ...vehicleDetailScreens,
      ...serviceScreens,
      ...roadsideScreens,
      ...warrantyScreens,
      ...notificationScreens,
      ...profileScreens,
      ...privacyScreens,
    },
  }),
);

function buildNavigationTheme({ accent, background, surface, text, border }: Colors): Theme {
  const colors = { primary: accent, notification: accent, background, card: surface, text, border };
  return { ...DefaultTheme, colors };
}

export function RootNavigator({ target, setTarget }: PendingTarget) {
  const colors = useColors();
  // A new object would render the tab bar and every screen's frame again.
  const theme = useMemo(() => buildNavigationTheme(colors), [colors]);
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const { addTrailEntry } = useCrashReporter();
  const markTargetRead = useMarkTargetRead().mutate;

  useEffect(() => {
    if (!isReady || !target) return;
    navigationRef.navigate(target.screen, { id: target.id });
    if (target.isFromPush) markTargetRead(target);
    setTarget(undefined);
  }, [isReady, target, setTarget, navigationRef, markTargetRead]);

  function recordScreen(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) addTrailEntry(route.name);
  }

  return (
    <Navigation
      ref={navigationRef}
      theme={theme}
      onReady={() => {
        setIsReady(true);
        recordScreen();
      }}
      onStateChange={recordScreen}
    />
  );
}
