import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import type { ColorName } from '@/constants/colors';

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
        <ScrollView horizontal tabIndex={0}>
          <AppText variant="codeSmall" color={color} selectable>
            {frameLines.join('\n')}
          </AppText>
        </ScrollView>
      )}
      <AppText variant="codeSmall" color={color} selectable>
        {message}
      </AppText>
    </View>
  );
}
