import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import appConfig from '@/app.json';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';

interface TechnicalDetailsProps {
  text: string;
  /** Shares the row of the Details button, which is otherwise centred. */
  trailing?: ReactNode;
}

/** Discloses the technical cause of a failure, as text that the learner can copy. */
export function TechnicalDetails({ text, trailing }: TechnicalDetailsProps): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="sm">
      <Row style={{ justifyContent: trailing ? 'space-between' : 'center' }}>
        <Pressable
          role="button"
          aria-label="Details"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={({ pressed }) => [styles.button, pressed && styles.pressed]}
        >
          <AppText variant="captionStrong" isScaleCapped>
            Details
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Pressable>
        {trailing}
      </Row>
      {isExpanded && (
        <Card style={styles.card}>
          <AppText variant="codeSmall" selectable>
            {`${text}\n\nSnakelet ${appConfig.expo.version}, ${Platform.OS} ${Platform.Version}`}
          </AppText>
        </Card>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: DISABLED_OPACITY },
  card: { marginBottom: SPACING.xs, padding: SPACING.md },
});
