import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { RADIUS } from '@/constants/theme';
import type { FrameView, VariableGroup } from '@/domain/trace/variable-groups';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const MERGING_ARROW_PATH = 'M1 2C14 2 12 12 30 12M1 22C14 22 12 12 30 12M25 7l5 5-5 5';

interface FrameCardProps {
  frame: FrameView;
  /** True while the frame waits for a call to return. */
  isSuspended: boolean;
}

export function FrameCard({
  frame: { functionName, groups },
  isSuspended,
}: FrameCardProps): ReactNode {
  return (
    <Card role="group" aria-label={functionName === null ? 'Variables' : `Call to ${functionName}`}>
      <Row isJustified shouldWrap>
        {functionName === null ? (
          <AppText variant="label" color="textSecondary">
            Variables
          </AppText>
        ) : (
          <AppText variant="code" color="link">{`${functionName}()`}</AppText>
        )}
        {isSuspended && (
          <AppText variant="label" color="textSecondary">
            Waiting
          </AppText>
        )}
      </Row>
      {groups.length === 0 && (
        <AppText variant="caption" color="textSecondary">
          No variables yet
        </AppText>
      )}
      {groups.map((group) => (
        <VariableRow key={group.names[0]} group={group} />
      ))}
    </Card>
  );
}

function VariableRow({
  group: { names, value, parts, outerAlias },
}: {
  group: VariableGroup;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const isChanged = parts.some((part) => part.isChanged);
  const notes = [
    value.items && value.typeName,
    outerAlias && `same object as ${outerAlias}`,
  ].filter(Boolean);
  const label = `${names.join(' and ')}: ${parts.map((part) => part.text).join(', ')}${isChanged ? ', changed' : ''}`;
  return (
    <Row accessible role="group" aria-label={label} gap="sm">
      <Row gap="xs" isJustified style={styles.names}>
        <AppText variant="code" style={styles.nameText}>
          {names.join('\n')}
        </AppText>
        {names.length > 1 && (
          <Svg width={32} height={24}>
            <Path
              d={MERGING_ARROW_PATH}
              stroke={colors.link}
              strokeWidth={2}
              strokeLinecap="round"
              fill="none"
            />
          </Svg>
        )}
      </Row>
      <Row gap="xs" isFlexible shouldWrap>
        {parts.map((part, index) => (
          <View key={index} style={[styles.part, part.isChanged && styles.changedPart]}>
            <AppText variant="code" color={part.isChanged ? 'onAccent' : 'text'}>
              {part.text}
            </AppText>
          </View>
        ))}
        {notes.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {notes.join(' · ')}
          </AppText>
        )}
      </Row>
      <View style={styles.changeMarker}>
        {isChanged && <Icon name="pencil" size={14} color="textSecondary" />}
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  names: { minWidth: 88, maxWidth: '50%' },
  nameText: { flexShrink: 1 },
  part: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceSelected,
  },
  changedPart: { backgroundColor: colors.reward },
  changeMarker: { width: 14 },
}));
