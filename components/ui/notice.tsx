import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/use-announcement';
import type { IconName } from '@/types/icon';

import { AppText } from './app-text';
import { Card } from './card';
import { Chip } from './chip';
import { Icon } from './icon';
import { Column, Row } from './layout';

const NOTICE_TONES = {
  info: { surface: 'rewardSurface', icon: 'information-circle', iconColor: 'text' },
  error: { surface: 'dangerSurface', icon: 'alert-circle', iconColor: 'dangerText' },
} as const;

export interface NoticeProps {
  tone: keyof typeof NOTICE_TONES;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** Shown below the message, at full width. */
  children?: ReactNode;
}

/** An inline message, announced when it appears. */
export function Notice({ tone, message, icon, action, children }: NoticeProps): ReactNode {
  const appearance = NOTICE_TONES[tone];
  useAnnouncement(message);
  return (
    <Card color={appearance.surface} style={styles.card}>
      <Row gap="sm" style={styles.content}>
        <Icon name={icon ?? appearance.icon} color={appearance.iconColor} />
        <AppText variant="bodySmall" isScaleCapped style={styles.message}>
          {message}
        </AppText>
      </Row>
      {action && <Chip {...action} />}
      {children && (
        <Column gap="sm" style={styles.fullWidth}>
          {children}
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  content: { flexGrow: 1, flexBasis: 180 },
  message: { flex: 1 },
  fullWidth: { width: '100%' },
});
