import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { HomeScreen } from '@/components/home/home-screen';
import { TabBar } from '@/components/navigation/tab-bar';
import { ScreenStatusBanner, TabStatusBanner } from '@/components/status/status-banner';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { useTheme } from '@/hooks/use-theme';
import type { StackParams, TabParams } from '@/types/navigation';

import { loadDeferredScreens, loadOnboarding } from './load-screens';
import { ScreenStoreProvider } from './screen-store-provider';

const Stack = createNativeStackNavigator<StackParams>();
const Tabs = createBottomTabNavigator<TabParams>();

// From iOS 26 a swipe anywhere goes back by default, which a swipe across code would trigger.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function TabNavigator(): ReactNode {
  return (
    <Tabs.Navigator
      tabBar={(props) => (
        <>
          <TabStatusBanner />
          <TabBar {...props} />
        </>
      )}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Courses" getComponent={() => loadDeferredScreens().CoursesScreen} />
      <Tabs.Screen name="Playground" getComponent={() => loadDeferredScreens().PlaygroundScreen} />
      <Tabs.Screen name="Review" getComponent={() => loadDeferredScreens().ReviewScreen} />
      <Tabs.Screen name="Profile" getComponent={() => loadDeferredScreens().ProfileScreen} />
    </Tabs.Navigator>
  );
}

export function RootNavigator({ isOnboarded }: { isOnboarded: boolean }): ReactNode {
  const { colors, isDark } = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={STACK_OPTIONS}
        screenLayout={({ route, children }) => (
          <ScreenStoreProvider>
            <DoubleTapGuard isFlexible gap="none">
              {route.name === 'Tabs' ? (
                children
              ) : (
                <ScreenStatusBanner>{children}</ScreenStatusBanner>
              )}
            </DoubleTapGuard>
          </ScreenStoreProvider>
        )}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="CourseDetail"
              getComponent={() => loadDeferredScreens().CourseDetailScreen}
            />
            <Stack.Screen name="Lesson" getComponent={() => loadDeferredScreens().LessonScreen} />
            <Stack.Screen
              name="LessonComplete"
              getComponent={() => loadDeferredScreens().LessonCompleteScreen}
              options={{ animation: 'none' }}
            />
            <Stack.Screen
              name="Celebration"
              getComponent={() => loadDeferredScreens().CelebrationScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="TryIt" getComponent={() => loadDeferredScreens().TryItScreen} />
            {/* The swipe-back gesture would compete with the slider. */}
            <Stack.Screen
              name="StepThrough"
              getComponent={() => loadDeferredScreens().StepThroughScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Drill" getComponent={() => loadDeferredScreens().DrillScreen} />
            <Stack.Screen
              name="Mistakes"
              getComponent={() => loadDeferredScreens().MistakesScreen}
            />
            <Stack.Screen
              name="MistakeSession"
              getComponent={() => loadDeferredScreens().MistakeSessionScreen}
            />
            <Stack.Screen
              name="CardPractice"
              getComponent={() => loadDeferredScreens().CardPracticeScreen}
            />
            <Stack.Screen name="Skills" getComponent={() => loadDeferredScreens().SkillsScreen} />
            <Stack.Screen
              name="Placement"
              getComponent={() => loadDeferredScreens().PlacementScreen}
            />
            <Stack.Screen
              name="Challenges"
              getComponent={() => loadDeferredScreens().ChallengesScreen}
            />
            <Stack.Screen
              name="Challenge"
              getComponent={() => loadDeferredScreens().ChallengeScreen}
            />
            <Stack.Screen
              name="Reference"
              getComponent={() => loadDeferredScreens().ReferenceScreen}
            />
            <Stack.Screen
              name="ReferenceTopic"
              getComponent={() => loadDeferredScreens().ReferenceTopicScreen}
            />
            <Stack.Screen
              name="ReferenceEntry"
              getComponent={() => loadDeferredScreens().ReferenceEntryScreen}
            />
            <Stack.Screen name="Search" getComponent={() => loadDeferredScreens().SearchScreen} />
            <Stack.Screen
              name="Settings"
              getComponent={() => loadDeferredScreens().SettingsScreen}
            />
            <Stack.Screen name="Privacy" getComponent={() => loadDeferredScreens().PrivacyScreen} />
            <Stack.Screen
              name="Licenses"
              getComponent={() => loadDeferredScreens().LicensesScreen}
            />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            getComponent={() => loadOnboarding().OnboardingScreen}
            initialParams={{ slideIndex: 0 }}
            getId={({ params }) => String(params.slideIndex)}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
