import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { PixelIconName } from '@/constants/pixel-icons';

import { AppText } from './app-text';
import { Row } from './layout';
import { PixelIcon } from './pixel-icon';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** Makes it a major heading. */
  icon?: PixelIconName;
}

export function SectionHeader({ title, detail, icon }: SectionHeaderProps): ReactNode {
  return (
    <Row>
      {icon && <PixelIcon name={icon} size={32} />}
      <AppText
        role="heading"
        variant={icon ? 'strong' : 'label'}
        color={icon ? 'text' : 'textSecondary'}
        style={styles.title}
      >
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
