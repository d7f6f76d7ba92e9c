import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { InlineText } from '@/components/ui/inline-text';
import { Column, Row } from '@/components/ui/layout';
import { TEXT_STYLES } from '@/constants/theme';
import { joinSpanText } from '@/domain/inline-spans';

import type { ChecklistItem } from './use-checklist';

export function RequirementChecklist({ items }: { items: ChecklistItem[] }): ReactNode {
  if (items.length === 0) return null;
  const metCount = items.filter(({ isMet }) => isMet).length;
  return (
    <Card role="region" aria-label="Requirements">
      <Row isJustified shouldWrap>
        <AppText variant="label" color="textSecondary">
          Requirements
        </AppText>
        <AppText variant="captionStrong" color="textSecondary">
          {metCount} of {items.length} met
        </AppText>
      </Row>
      <ChecklistRows items={items} variant="bodySmall" />
    </Card>
  );
}

interface ChecklistRowsProps {
  items: ChecklistItem[];
  variant: 'bodySmall' | 'caption';
}

export function ChecklistRows({ items, variant }: ChecklistRowsProps): ReactNode {
  return (
    <Column role="list" gap={variant === 'caption' ? 'xs' : 'sm'}>
      {items.map(({ id, description, isMet }) => (
        <Row
          key={id}
          accessible
          role="listitem"
          aria-label={`${joinSpanText(description)} ${isMet ? 'Met' : 'Not met yet'}`}
          gap="sm"
          style={styles.row}
        >
          <Icon
            name={isMet ? 'checkmark-circle' : 'ellipse-outline'}
            size={TEXT_STYLES[variant].lineHeight}
            color={isMet ? 'successText' : 'textSecondary'}
          />
          <InlineText spans={description} variant={variant} style={styles.description} />
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start' },
  description: { flex: 1 },
});
