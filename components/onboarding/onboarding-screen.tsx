import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { MascotScene } from '@/components/ui/mascot-scene';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { RADIUS } from '@/constants/theme';
import { useAppDispatch } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { settingsChanged } from '@/store/slices/settings';
import type { ScreenProps } from '@/types/navigation';

import { FeatureList, GoalOptions, Preferences } from './slide-content';

const SLIDES = [
  {
    pose: 'happy',
    title: 'Learn Python from zero',
    message:
      'Hi, I’m Snakelet. Give me five minutes a day and I’ll have you writing real programs.',
    Content: FeatureList,
  },
  {
    pose: 'idle',
    title: 'Pick a daily goal',
    message: 'A little every day beats a lot once a week. You can change this later.',
    Content: GoalOptions,
  },
  {
    pose: 'coding',
    title: 'Make it yours',
    message: 'Choose a look, and a daily nudge if that helps you keep going.',
    Content: Preferences,
  },
] as const;

/** Each slide is its own route, so the system's back gesture returns to the previous one. */
export function OnboardingScreen({ route, navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { slideIndex } = route.params;
  const { pose, title, message, Content } = SLIDES[slideIndex] ?? SLIDES[0];

  return (
    <Screen>
      <ScreenBody banner={<MascotScene pose={pose} />}>
        <AppText role="heading" variant="display">
          {title}
        </AppText>
        <AppText color="textSecondary">{message}</AppText>
        <Content />
      </ScreenBody>
      <Footer color="background">
        <Row
          accessible
          role="img"
          aria-label={`Page ${slideIndex + 1} of ${SLIDES.length}`}
          gap="sm"
          style={styles.dots}
        >
          {SLIDES.map((slide, index) => (
            <View
              key={slide.title}
              style={[styles.dot, index === slideIndex && styles.currentDot]}
            />
          ))}
        </Row>
        <Row gap="sm">
          {slideIndex > 0 && (
            <Button label="Back" icon="arrow-back" isLabelHidden onPress={navigation.goBack} />
          )}
          {slideIndex < SLIDES.length - 1 ? (
            <Button
              label="Continue"
              tone="primary"
              isFlexible
              onPress={() => navigation.navigate('Onboarding', { slideIndex: slideIndex + 1 })}
            />
          ) : (
            <Button
              label="Start learning"
              tone="success"
              isFlexible
              onPress={() => dispatch(settingsChanged({ onboarded: true }))}
            />
          )}
        </Row>
      </Footer>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  dots: { alignSelf: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  currentDot: { width: 24, backgroundColor: colors.link },
}));
