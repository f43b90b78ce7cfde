import {
  createStaticNavigation,
  DefaultTheme,
  useNavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { bookingDetailScreens } from '../features/booking-detail/screens';
import { bookingScreens } from '../features/bookings/screens';
import { useCrashReporter } from '../features/crash-reports/crash-reporter';
import { documentScreens } from '../features/documents/screens';
import { notificationScreens } from '../features/notifications/screens';
import { privacyScreens } from '../features/privacy/screens';
import { profileScreens } from '../features/profile/screens';
import { roadsideScreens } from '../features/roadside/screens';
import { serviceScreens } from '../features/service/screens';
import { vehicleDetailScreens } from '../features/vehicle-detail/screens';
import { warrantyScreens } from '../features/warranty/screens';
import { useColors } from '../ui/theme';
import { TabNavigator } from './tab-navigator';
import type { PendingTarget } from './use-pending-target';

const Navigation = createStaticNavigation(
  createNativeStackNavigator({
    screenOptions: { headerShown: false },
    screens: {
      Tabs: { screen: TabNavigator },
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

export function RootNavigator({ target, setTarget }: PendingTarget) {
  const colors = useColors();
  const navigationRef = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const { addTrailEntry } = useCrashReporter();

  useEffect(() => {
    if (!isReady || !target) return;
    navigationRef.navigate(target.screen, { id: target.id });
    setTarget(undefined);
  }, [isReady, target, setTarget, navigationRef]);

  function recordScreen(): void {
    const route = navigationRef.getCurrentRoute();
    if (route) addTrailEntry(route.name);
  }

  const themeColors = {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.accent,
  };
  return (
    <Navigation
      ref={navigationRef}
      theme={{ ...DefaultTheme, colors: themeColors }}
      onReady={() => {
        setIsReady(true);
        recordScreen();
      }}
      onStateChange={recordScreen}
    />
  );
}
