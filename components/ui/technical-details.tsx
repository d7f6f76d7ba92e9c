import { useState, type ReactNode } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';

import appConfig from '@/app.json';
import { DISABLED_OPACITY, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';

import { AppText } from './app-text';
import { Card } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';

/** The technical cause of a failure, as text that the learner can copy. */
export function TechnicalDetailsCard({ text }: { text: string }): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText variant="codeSmall" selectable>
        {`${text}\n\nSnakelet ${appConfig.expo.version}, ${Platform.OS} ${Platform.Version}`}
      </AppText>
    </Card>
  );
}

/** Discloses a `TechnicalDetailsCard` below its button. */
export function TechnicalDetails({ text }: { text: string }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <Column gap="sm">
      <Row style={styles.row}>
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
      </Row>
      {isExpanded && <TechnicalDetailsCard text={text} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
  pressed: { opacity: DISABLED_OPACITY },
  card: { marginBottom: SPACING.xs, padding: SPACING.md },
});
