import type { ReactNode } from 'react';
import { View } from 'react-native';

import { TextLines } from '@/components/code/text-lines';
import { AppText } from '@/components/ui/app-text';
import type { ColorName } from '@/constants/colors';
import { TEXT_STYLES } from '@/constants/theme';

/** The frames scroll sideways, which keeps carets under their code. The final message wraps. */
export function TracebackText({
  traceback,
  color,
}: {
  traceback: string;
  color: ColorName;
}): ReactNode {
  const frameLines = traceback.trimEnd().split('\n');
  const message = frameLines.pop();
  return (
    <View>
      {frameLines.length > 0 && (
        <TextLines
          text={frameLines.join('\n')}
          fontSize={TEXT_STYLES.codeSmall.fontSize}
          color={color}
        />
      )}
      <AppText variant="codeSmall" color={color} selectable>
        {message}
      </AppText>
    </View>
  );
}
