import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { RADIUS } from '@/constants/theme';
import type { ValuePart, VariableGroup } from '@/domain/trace/variable-groups';
import { createThemedStyles, useTheme } from '@/hooks/use-theme';

const MERGING_ARROW_PATH = 'M1 2C14 2 12 12 30 12M1 22C14 22 12 12 30 12M25 7l5 5-5 5';

/** A simple value stands beside its names. The items of a container get the full width below. */
export function VariableRow({ group }: { group: VariableGroup }): ReactNode {
  const styles = useStyles();
  const { names, value, parts, outerAlias } = group;
  const isChanged = parts.some((part) => part.isChanged);
  const notes = [
    value.items && value.typeName,
    outerAlias && `same object as ${outerAlias}`,
  ].filter(Boolean);
  const label = `${names.join(' and ')}: ${parts.map((part) => part.text).join(', ')}${isChanged ? ', changed' : ''}`;
  const chips = parts.map((part, index) => <ValueChip key={index} part={part} />);
  return (
    <Column accessible role="group" aria-label={label} gap="xs">
      <Row gap="sm">
        <VariableNames names={names} />
        <Row gap="xs" isFlexible shouldWrap>
          {!value.items && chips}
          {notes.length > 0 && (
            <AppText variant="caption" color="textSecondary" style={styles.shrinking}>
              {notes.join(' · ')}
            </AppText>
          )}
        </Row>
        <View style={styles.changeMarker}>
          {isChanged && <Icon name="sparkles" size={14} color="textSecondary" />}
        </View>
      </Row>
      {value.items && (
        <Row gap="xs" shouldWrap>
          {chips}
        </Row>
      )}
    </Column>
  );
}

function VariableNames({ names }: { names: string[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Row gap="xs" isJustified style={styles.names}>
      <AppText variant="code" style={styles.shrinking}>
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
  );
}

function ValueChip({ part: { text, isChanged } }: { part: ValuePart }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.chip, isChanged && styles.changedChip]}>
      <AppText variant="code" color={isChanged ? 'onAccent' : 'text'}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  names: { minWidth: '24%', maxWidth: '50%' },
  shrinking: { flexShrink: 1 },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.sm,
    backgroundColor: colors.surfaceSelected,
  },
  changedChip: { backgroundColor: colors.reward },
  changeMarker: { width: 14 },
}));
