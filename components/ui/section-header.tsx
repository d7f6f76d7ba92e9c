import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './app-text';
import { Row } from './layout';

interface SectionHeaderProps {
  title: string;
  detail?: string;
}

export function SectionHeader({ title, detail }: SectionHeaderProps): ReactNode {
  return (
    <Row>
      <AppText role="heading" variant="label" color="textSecondary" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="captionStrong" color="textSecondary">
          {detail}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
