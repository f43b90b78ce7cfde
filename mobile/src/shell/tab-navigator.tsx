import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import CarFront from 'lucide-react-native/icons/car-front';
import House from 'lucide-react-native/icons/house';
import UserRound from 'lucide-react-native/icons/user-round';
import { memo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProfileScreen } from '../features/account/profile-screen';
import { HomeScreen } from '../features/home/home-screen';
import { homeStrings } from '../features/home/strings';
import { profileStrings } from '../features/profile/strings';
import { vehicleStrings } from '../features/vehicles/strings';
import { VehiclesScreen } from '../features/vehicles/vehicles-screen';
import { useLanguage } from '../i18n/use-strings';
import { Icon, type IconGlyph } from '../ui/icon';
import { Text } from '../ui/text';
import { typeScale } from '../ui/theme';

const MAX_LABEL_SCALE = 1.4;
const HEIGHT_WITHOUT_LABEL = 42;

const Tabs = createBottomTabNavigator();

function buildTabOptions(title: string, glyph: IconGlyph): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon glyph={glyph} size={24} color={focused ? 'accent' : 'muted'} />
    ),
    tabBarLabel: ({ focused }) => (
      <Text
        variant={focused ? 'tag' : 'caption'}
        color={focused ? 'accent' : 'muted'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {title}
      </Text>
    ),
  };
}

export const TabNavigator = memo(function TabNavigator({
  rendersAllTabs,
}: {
  rendersAllTabs: boolean;
}) {
  const language = useLanguage();
  const labelHeight =
    typeScale.tag.lineHeight * Math.min(useWindowDimensions().fontScale, MAX_LABEL_SCALE);
  const height = HEIGHT_WITHOUT_LABEL + labelHeight + useSafeAreaInsets().bottom;

  return (
    <Tabs.Navigator
      screenOptions={{
        headerShown: false,
        lazy: !rendersAllTabs,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height },
      }}
    >
      <Tabs.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(homeStrings[language]('title'), House)}
      />
      <Tabs.Screen
        name="Vehicles"
        component={VehiclesScreen}
        options={buildTabOptions(vehicleStrings[language]('title'), CarFront)}
      />
      <Tabs.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions(profileStrings[language]('title'), UserRound)}
      />
    </Tabs.Navigator>
  );
});
