import type { ReactNode } from 'react';
import { Pressable, Text, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { fitSignature } from '@/domain/reference/signature';
import { useAppNavigation } from '@/hooks/use-app-navigation';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { createThemedStyles } from '@/hooks/use-theme';
import type { ReferenceSummary } from '@/types/reference';

const COMPACT_HEIGHT = 26;
const CHARACTER_WIDTH = 7.8;
/** The paddings, the outline and the chevron. */
const RESERVED_WIDTH = 52;

interface SignatureStripProps {
  entry: ReferenceSummary;
  parameterLabel: string | undefined;
  onOpen: () => void;
}

/** A short window gets the signature alone, which leaves a further line for code. */
export function SignatureStrip({ entry, parameterLabel, onOpen }: SignatureStripProps): ReactNode {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isCompact = useIsShortWindow();
  const { width, fontScale } = useWindowDimensions();
  const { id, name, signature = name, summaryText } = entry;
  const columnCount = (width - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale);
  const [before, parameter, after] = fitSignature(signature, parameterLabel, columnCount);
  return (
    <Pressable
      role="button"
      aria-label={`Look up ${before}${parameter}${after}, ${summaryText}`}
      hitSlop={isCompact ? { top: MIN_TOUCH_SIZE - COMPACT_HEIGHT } : undefined}
      onPress={() => {
        onOpen();
        navigation.navigate('ReferenceEntry', { entryId: id });
      }}
      style={({ pressed }) => [
        styles.strip,
        !isCompact && styles.padded,
        pressed && styles.pressed,
      ]}
    >
      <Column gap="none" isFlexible>
        <AppText variant="codeSmall" numberOfLines={1} isScaleCapped>
          {before}
          <Text style={styles.parameter}>{parameter}</Text>
          {after}
        </AppText>
        {!isCompact && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1} isScaleCapped>
            {summaryText}
          </AppText>
        )}
      </Column>
      <Icon name="chevron-forward" size={16} />
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: COMPACT_HEIGHT,
    paddingHorizontal: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.md,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  padded: { paddingVertical: SPACING.xs },
  pressed: { backgroundColor: colors.surfaceSelected },
  parameter: { color: colors.link, textDecorationLine: 'underline' },
}));
