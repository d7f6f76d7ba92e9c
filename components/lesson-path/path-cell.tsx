import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { useLessonPath } from './lesson-path-context';

const Z_INDEXES = { default: 0, cursor: 1, module: 2 };

/** Stacks the list's cells so that a moving cursor passes over rows and under module headings. */
export function PathCell({
  index,
  style,
  ...viewProps
}: ComponentProps<typeof View> & { index: number }): ReactNode {
  const { rows, cursor } = useLessonPath();
  let zIndex = Z_INDEXES.default;
  if (index === cursor.rowIndex) zIndex = Z_INDEXES.cursor;
  if (rows[index]?.type === 'module') zIndex = Z_INDEXES.module;
  return <View {...viewProps} style={[style, { zIndex }]} />;
}
