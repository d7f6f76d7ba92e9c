import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Column, Row } from '@/components/ui/layout';
import { CARD_PADDING } from '@/constants/theme';

interface SettingRowProps {
  title: string;
  controls: ReactNode;
  /** Shown under the row. */
  children?: ReactNode;
}

export function SettingRow({ title, controls, children }: SettingRowProps): ReactNode {
  return (
    <Column gap="sm" style={styles.setting}>
      <Row gap="sm" isJustified shouldWrap>
        <AppText variant="strong">{title}</AppText>
        <Row>{controls}</Row>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  setting: { paddingHorizontal: CARD_PADDING, paddingVertical: 10 },
});
