import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactNode } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import { createThemedStyles } from '@/hooks/use-theme';

const CONFIRMATION_DURATION_MS = 2_000;

/** Sits on the top edge of its parent, where it covers no code. */
export function CopyButton({ code }: { code: string }): ReactNode {
  const styles = useStyles();
  const [isCopied, setIsCopied] = useState(false);
  useAnnouncement(isCopied ? 'Copied' : null);
  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setIsCopied(false), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  return (
    <Pressable
      role="button"
      aria-label="Copy code"
      onPress={() => setStringAsync(code).then(setIsCopied)}
      style={styles.target}
    >
      {({ pressed }) => (
        <Row gap="xs" style={[styles.pill, pressed && styles.pressed, isCopied && styles.copied]}>
          <Icon name={isCopied ? 'checkmark' : 'copy-outline'} size={12} />
          <AppText variant="tab" isScaleCapped>
            {isCopied ? 'Copied' : 'Copy'}
          </AppText>
        </Row>
      )}
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    position: 'absolute',
    top: OUTLINE_WIDTH - MIN_TOUCH_SIZE / 2,
    right: SPACING.md,
    justifyContent: 'center',
    height: MIN_TOUCH_SIZE,
  },
  pill: {
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.codeBackground,
  },
  pressed: { backgroundColor: colors.surfaceSelected },
  copied: { backgroundColor: colors.successSurface },
}));
