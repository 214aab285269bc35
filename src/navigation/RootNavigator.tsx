import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { SignInScreen } from '@/features/account/SignInScreen';
import { CouponDetailScreen } from '@/features/coupons/CouponDetailScreen';
import { EditorScreen } from '@/features/editor/EditorScreen';
import { HandoffScreen } from '@/features/handoff/HandoffScreen';
import { MatchdayDetailScreen } from '@/features/history/MatchdayDetailScreen';
import { MatchInfoScreen } from '@/features/insights/MatchInfoScreen';
import { NotificationSettingsScreen } from '@/features/notifications/NotificationSettingsScreen';
import { NotificationsProvider } from '@/features/notifications/NotificationsProvider';
import { AgeGateScreen } from '@/features/onboarding/AgeGateScreen';
import { TutorialScreen } from '@/features/onboarding/TutorialScreen';
import { ImportBetsScreen } from '@/features/tools/ImportBetsScreen';
import { SeasonTotalsScreen } from '@/features/tools/SeasonTotalsScreen';
import { colors } from '@/shared/styles/theme';
import { useSetting } from '@/state/settings';

import type { RootStackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParams>();

const theme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.primary, background: colors.background },
};

export function RootNavigator(): ReactElement {
  const ageAnswer = useSetting('ageAnswer');
  const tutorialSeen = useSetting('tutorialSeen');
  const isAnswered = ageAnswer !== 'unanswered';
  const isOnboarded = isAnswered && tutorialSeen;

  return (
    <NavigationContainer theme={theme} documentTitle={{ formatter: () => 'Quince' }}>
      <NotificationsProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {!isAnswered && <Stack.Screen name="AgeGate" component={AgeGateScreen} />}
          {isAnswered && !tutorialSeen && (
            <Stack.Screen name="FirstTutorial" component={TutorialScreen} />
          )}
          {isOnboarded && (
            <>
              <Stack.Screen name="Tabs" component={TabNavigator} />
              <Stack.Screen
                name="Tutorial"
                component={TutorialScreen}
                options={{ gestureEnabled: false }}
              />
              <Stack.Screen name="MatchInfo" component={MatchInfoScreen} />
              <Stack.Screen name="MatchdayDetail" component={MatchdayDetailScreen} />
              <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
              <Stack.Screen name="SignIn" component={SignInScreen} />
            </>
          )}
          {/* With any other answer these routes do not exist, so nothing can navigate to them. */}
          {isOnboarded && ageAnswer === 'yes' && (
            <>
              <Stack.Screen name="Editor" component={EditorScreen} />
              <Stack.Screen name="CouponDetail" component={CouponDetailScreen} />
              <Stack.Screen name="Handoff" component={HandoffScreen} />
              <Stack.Screen name="ImportBets" component={ImportBetsScreen} />
              <Stack.Screen name="SeasonTotals" component={SeasonTotalsScreen} />
            </>
          )}
        </Stack.Navigator>
      </NotificationsProvider>
    </NavigationContainer>
  );
}
