import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CodeCard } from '@/components/markdown/code-card';
import { Button } from '@/components/ui/button';
import { Footer } from '@/components/ui/footer';
import { Row } from '@/components/ui/layout';
import { PopIn } from '@/components/ui/pop-in';
import { SceneBody } from '@/components/ui/scene-body';
import { Screen } from '@/components/ui/screen';
import { RADIUS } from '@/constants/theme';
import { useAppDispatch, useAppSelector } from '@/hooks/use-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { selectSettings } from '@/store/selectors';
import { settingsChanged } from '@/store/slices/settings';
import type { ScreenProps } from '@/types/navigation';

import { SLIDES } from './slides';

/** In a lower safe area the example would push the slide's controls out of view. */
const MIN_HEIGHT_FOR_EXAMPLE = 720;

/** Each slide is its own route, so the system's back gesture returns to the previous one. */
export function OnboardingScreen({ route, navigation }: ScreenProps<'Onboarding'>): ReactNode {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const { top, bottom } = useSafeAreaInsets();
  const hasExample = useWindowDimensions().height - top - bottom >= MIN_HEIGHT_FOR_EXAMPLE;
  const { slideIndex } = route.params;
  const { createExample, content, ...sceneProps } = SLIDES[slideIndex] ?? SLIDES[0];
  const example = (
    <PopIn staggerIndex={3} style={styles.example}>
      <CodeCard {...createExample(settings)} isCopyable={false} />
    </PopIn>
  );

  return (
    <Screen>
      <SceneBody {...sceneProps} skyContent={hasExample && example}>
        {content}
      </SceneBody>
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
  example: { alignSelf: 'center', width: '84%', maxWidth: 400 },
  dots: { alignSelf: 'center' },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.track },
  currentDot: { width: 24, backgroundColor: colors.link },
}));
