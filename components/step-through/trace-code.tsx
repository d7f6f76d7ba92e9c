import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { HighlightedCode } from '@/components/code/highlighted-code';
import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import type { ColorName } from '@/constants/colors';
import { CONTENT_COLUMN, OUTLINE_WIDTH, SPACING } from '@/constants/theme';
import { MAIN_PATH } from '@/domain/files/file-paths';
import { describeStep } from '@/domain/trace/describe-step';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';
import type { IconName } from '@/types/icon';
import type { SourceModule, TraceStep } from '@/types/python';

const MAX_CODE_HEIGHT_RATIOS = { regular: 0.29, short: 0.22 };

const EVENT_APPEARANCES: Record<TraceStep['event'], { icon: IconName; surface: ColorName }> = {
  line: { icon: 'play', surface: 'rewardSurface' },
  return: { icon: 'return-down-back', surface: 'successSurface' },
  yield: { icon: 'arrow-redo', surface: 'successSurface' },
  await: { icon: 'pause', surface: 'surfaceSelected' },
  exception: { icon: 'alert-circle', surface: 'dangerSurface' },
  end: { icon: 'flag', surface: 'surfaceSelected' },
};

interface TraceCodeProps {
  mainCode: string;
  modules: SourceModule[];
  step: TraceStep;
}

/** The step's file, scrolled to keep its line in the middle, and what happens in the step. */
export function TraceCode({ mainCode, modules, step }: TraceCodeProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const heightRatio = MAX_CODE_HEIGHT_RATIOS[useIsShortWindow() ? 'short' : 'regular'];
  const maxHeight = useWindowDimensions().height * heightRatio;
  const { icon, surface } = EVENT_APPEARANCES[step.event];
  const tone = step.event === 'exception' ? 'error' : 'current';
  const modulePath = step.frames[step.frames.length - 1]?.modulePath;
  const code = modules.find(({ path }) => path === modulePath)?.source ?? mainCode;
  return (
    <View style={styles.container}>
      <View style={CONTENT_COLUMN}>
        {modules.length > 0 && (
          <Row gap="xs" style={styles.fileName}>
            <Icon name="document-text-outline" size={14} color="textSecondary" />
            <AppText variant="codeSmall" color="textSecondary" numberOfLines={1} isScaleCapped>
              {modulePath ?? MAIN_PATH}
            </AppText>
          </Row>
        )}
        <HighlightedCode
          key={modulePath}
          code={code}
          hasLineNumbers
          markedLine={step.event === 'end' ? null : { line: step.line, tone }}
          centeredLine={step.line}
          maxHeight={maxHeight}
        />
      </View>
      <View style={[styles.captionBar, { backgroundColor: colors[surface] }]}>
        <Row gap="sm" style={styles.caption}>
          <Icon name={icon} size={16} />
          <AppText variant="captionStrong" numberOfLines={3} isScaleCapped style={styles.text}>
            {describeStep(step)}
          </AppText>
        </Row>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { backgroundColor: colors.codeBackground },
  fileName: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  captionBar: {
    borderTopWidth: OUTLINE_WIDTH,
    borderBottomWidth: OUTLINE_WIDTH,
    borderColor: colors.outline,
  },
  caption: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
  text: { flex: 1 },
}));
