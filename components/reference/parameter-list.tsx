import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { InlineText } from '@/components/ui/inline-text';
import { ListGroup } from '@/components/ui/list-group';
import { CARD_PADDING, SPACING } from '@/constants/theme';
import type { ReferenceParameter } from '@/types/reference';

/** A description wraps below its label where the two do not fit side by side. */
export function ParameterList({ parameters }: { parameters: ReferenceParameter[] }): ReactNode {
  return (
    <ListGroup>
      {parameters.map(({ label, description }) => (
        <View key={label} style={styles.row}>
          <AppText variant="code" style={styles.label}>
            {label}
          </AppText>
          <InlineText spans={description} variant="bodySmall" style={styles.description} />
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.sm,
  },
  label: { minWidth: 118 },
  description: { flexGrow: 1, flexBasis: 170 },
});
