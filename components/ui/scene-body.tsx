import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HEADER_RULE_WIDTH, MAX_CONTENT_WIDTH, SPACING } from '@/constants/theme';
import { useCourseAppearance } from '@/hooks/use-course-appearance';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { createThemedStyles } from '@/hooks/use-theme';

import { AppText } from './app-text';
import { Confetti } from './confetti';
import { CourseScene, SCENE_ASPECT_RATIO } from './course-scene';
import { Column } from './layout';
import { Mascot, type MascotPose } from './mascot';
import { ScreenBody } from './screen';
import { SkyDecorations } from './sky-decorations';

/** The banner's least height, as a multiple of the mascot's size, leaves room for its hop. */
const MIN_HEIGHT_RATIO = 1.17;

interface SceneBodyProps {
  courseId: string;
  /** `happy` adds confetti. */
  pose: MascotPose;
  title: string;
  message: string;
  /** Centred above the landscape. */
  skyContent?: ReactNode;
  hasHeader?: boolean;
  children: ReactNode;
}

function getMascotSize(windowWidth: number, isShortWindow: boolean): 96 | 144 | 192 {
  if (isShortWindow) return 96;
  return windowWidth > MAX_CONTENT_WIDTH ? 192 : 144;
}

/** A screen body that opens with the mascot in a course's scene, whose sky takes the free height. */
export function SceneBody({
  courseId,
  pose,
  title,
  message,
  skyContent,
  hasHeader,
  children,
}: SceneBodyProps): ReactNode {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  const { width } = useWindowDimensions();
  const { skyColor } = useCourseAppearance(courseId);
  const mascotSize = getMascotSize(width, isShortWindow);
  // A scene that is cropped at the top would not continue into `skyColor`.
  const sceneHeight = Math.max(isShortWindow ? 126 : 210, width / SCENE_ASPECT_RATIO);
  const banner = (
    <View
      style={[
        styles.banner,
        { minHeight: Math.round(mascotSize * MIN_HEIGHT_RATIO), backgroundColor: skyColor },
      ]}
    >
      <View style={styles.scene}>
        <SkyDecorations />
        <CourseScene courseId={courseId} height={sceneHeight} cropPosition={0.85}>
          <Mascot pose={pose} size={mascotSize} />
        </CourseScene>
      </View>
      {skyContent && (
        <View
          style={[styles.sky, isShortWindow ? styles.besideMascot : { paddingBottom: mascotSize }]}
        >
          {skyContent}
        </View>
      )}
      {pose === 'happy' && <Confetti />}
    </View>
  );
  return (
    <ScreenBody banner={banner} skyColor={skyColor} hasHeader={hasHeader} isBannerFlexible>
      <Column gap="xs">
        <AppText role="heading" variant={isShortWindow ? 'title' : 'display'} isCentered>
          {title}
        </AppText>
        <AppText variant={isShortWindow ? 'bodySmall' : 'body'} color="textSecondary" isCentered>
          {message}
        </AppText>
      </Column>
      {children}
    </ScreenBody>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    flexGrow: 1,
    overflow: 'hidden',
    borderBottomWidth: HEADER_RULE_WIDTH,
    borderColor: colors.outline,
  },
  scene: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  sky: { flexGrow: 1, justifyContent: 'center', paddingTop: SPACING.lg },
  besideMascot: { paddingRight: 64, paddingBottom: SPACING.lg },
}));
