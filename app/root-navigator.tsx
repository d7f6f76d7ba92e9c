import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { CelebrationScreen } from '@/components/celebration/celebration-screen';
import { ChallengeScreen } from '@/components/challenges/challenge-screen';
import { ChallengesScreen } from '@/components/challenges/challenges-screen';
import { CourseDetailScreen } from '@/components/courses/course-detail-screen';
import { CoursesScreen } from '@/components/courses/courses-screen';
import { HomeScreen } from '@/components/home/home-screen';
import { LessonScreen } from '@/components/lesson/lesson-screen';
import { LessonCompleteScreen } from '@/components/lesson-complete/lesson-complete-screen';
import { TabBar } from '@/components/navigation/tab-bar';
import { OnboardingScreen } from '@/components/onboarding/onboarding-screen';
import { PlaygroundScreen, TryItScreen } from '@/components/playground/playground-screen';
import { DrillScreen } from '@/components/practice/drill-screen';
import { MistakeSessionScreen, MistakesScreen } from '@/components/practice/mistakes-screen';
import { PlacementScreen } from '@/components/practice/placement-screen';
import { SkillsScreen } from '@/components/practice/skills-screen';
import { ProfileScreen } from '@/components/profile/profile-screen';
import { ReferenceEntryScreen } from '@/components/reference/entry-screen';
import { ReferenceScreen, ReferenceTopicScreen } from '@/components/reference/topic-screens';
import { CardPracticeScreen } from '@/components/review/card-practice-screen';
import { ReviewScreen } from '@/components/review/review-screen';
import { SearchScreen } from '@/components/search/search-screen';
import { LicensesScreen } from '@/components/settings/licenses-screen';
import { PrivacyScreen } from '@/components/settings/privacy-screen';
import { SettingsScreen } from '@/components/settings/settings-screen';
import { ScreenStatusBanner, TabStatusBanner } from '@/components/status/status-banner';
import { StepThroughScreen } from '@/components/step-through/step-through-screen';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { useTheme } from '@/hooks/use-theme';
import type { StackParams, TabParams } from '@/types/navigation';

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
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Courses" component={CoursesScreen} />
      <Tabs.Screen name="Playground" component={PlaygroundScreen} />
      <Tabs.Screen name="Review" component={ReviewScreen} />
      <Tabs.Screen name="Profile" component={ProfileScreen} />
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
          <DoubleTapGuard isFlexible gap="none">
            {route.name === 'Tabs' ? children : <ScreenStatusBanner>{children}</ScreenStatusBanner>}
          </DoubleTapGuard>
        )}
      >
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="CourseDetail" component={CourseDetailScreen} />
            <Stack.Screen name="Lesson" component={LessonScreen} />
            <Stack.Screen
              name="LessonComplete"
              component={LessonCompleteScreen}
              options={{ animation: 'none' }}
            />
            <Stack.Screen
              name="Celebration"
              component={CelebrationScreen}
              options={{ animation: 'fade' }}
            />
            <Stack.Screen name="TryIt" component={TryItScreen} />
            {/* The swipe-back gesture would compete with the slider. */}
            <Stack.Screen
              name="StepThrough"
              component={StepThroughScreen}
              options={{ gestureEnabled: false }}
            />
            <Stack.Screen name="Drill" component={DrillScreen} />
            <Stack.Screen name="Mistakes" component={MistakesScreen} />
            <Stack.Screen name="MistakeSession" component={MistakeSessionScreen} />
            <Stack.Screen name="CardPractice" component={CardPracticeScreen} />
            <Stack.Screen name="Skills" component={SkillsScreen} />
            <Stack.Screen name="Placement" component={PlacementScreen} />
            <Stack.Screen name="Challenges" component={ChallengesScreen} />
            <Stack.Screen name="Challenge" component={ChallengeScreen} />
            <Stack.Screen name="Reference" component={ReferenceScreen} />
            <Stack.Screen name="ReferenceTopic" component={ReferenceTopicScreen} />
            <Stack.Screen name="ReferenceEntry" component={ReferenceEntryScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Privacy" component={PrivacyScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
          </>
        ) : (
          <Stack.Screen
            name="Onboarding"
            component={OnboardingScreen}
            initialParams={{ slideIndex: 0 }}
            getId={({ params }) => String(params.slideIndex)}
          />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
