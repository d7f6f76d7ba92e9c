import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { CARD_PADDING, SPACING } from '@/constants/theme';
import { formatFunctionName } from '@/domain/trace/describe-step';
import type { FrameView } from '@/domain/trace/variable-groups';
import { createThemedStyles } from '@/hooks/use-theme';

import { VariableRow } from './variable-row';

interface FrameCardProps {
  frame: FrameView;
  /** True while the frame waits for a call to return. */
  isSuspended: boolean;
}

function getFrameTitle(frame: FrameView): [caption: string, name?: string] {
  const { functionName, modulePath, isClassBody } = frame;
  if (functionName === null) return modulePath ? ['Variables in', modulePath] : ['Variables'];
  return [isClassBody ? 'Defining class' : 'Call to', formatFunctionName(functionName)];
}

export function FrameCard({ frame, isSuspended }: FrameCardProps): ReactNode {
  const styles = useStyles();
  const { groups, definitions } = frame;
  const title = getFrameTitle(frame);
  const [caption, name] = title;
  return (
    <Card isFlush role="group" aria-label={title.join(' ')}>
      <Row gap="sm" style={[styles.header, !isSuspended && styles.currentHeader]}>
        <Row gap="sm" isFlexible shouldWrap>
          <AppText variant="label" color="textSecondary">
            {caption}
          </AppText>
          {name !== undefined && (
            <AppText variant="code" color="link">
              {name}
            </AppText>
          )}
        </Row>
        {isSuspended && (
          <Row gap="xs">
            <Icon name="pause" size={12} color="textSecondary" />
            <AppText variant="label" color="textSecondary">
              Waiting
            </AppText>
          </Row>
        )}
      </Row>
      <Column gap="sm" style={styles.body}>
        {groups.map((group) => (
          <VariableRow key={group.names[0]} group={group} />
        ))}
        {definitions.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            Defined:{' '}
            <AppText variant="codeSmall" color="textSecondary">
              {definitions.join(', ')}
            </AppText>
          </AppText>
        )}
        {groups.length === 0 && definitions.length === 0 && (
          <AppText variant="caption" color="textSecondary">
            No variables yet
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    minHeight: 30,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 3,
    borderBottomWidth: 1,
    borderColor: colors.divider,
  },
  currentHeader: { backgroundColor: colors.surfaceSelected },
  body: { paddingHorizontal: CARD_PADDING, paddingVertical: SPACING.sm },
}));
