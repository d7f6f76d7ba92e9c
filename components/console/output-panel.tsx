import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Column } from '@/components/ui/layout';
import { PreformattedText } from '@/components/ui/preformatted-text';
import { CARD_PADDING } from '@/constants/theme';
import { getConsoleText } from '@/domain/console/terminal';
import { createThemedStyles } from '@/hooks/use-theme';

interface OutputPanelProps {
  text: string;
  errorText?: string;
  label?: string;
  isLabelHidden?: boolean;
}

/** Fixed output in the console's colours. */
export function OutputPanel({
  text,
  errorText,
  label = 'Output',
  isLabelHidden = false,
}: OutputPanelProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" style={styles.panel}>
      {!isLabelHidden && (
        <AppText variant="label" color="consoleSecondary">
          {label}
        </AppText>
      )}
      {text ? (
        <PreformattedText
          color="consoleText"
          text={getConsoleText([{ stream: 'stdout', text }]).trimEnd()}
        />
      ) : null}
      {errorText ? (
        <AppText variant="codeSmall" color="consoleError">
          {errorText.trimEnd()}
        </AppText>
      ) : null}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
    backgroundColor: colors.consoleBackground,
  },
}));
