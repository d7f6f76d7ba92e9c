import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/app-text';
import { Row } from '@/components/ui/layout';
import { Mascot } from '@/components/ui/mascot';
import { SpeechBubble } from '@/components/ui/speech-bubble';

export function MascotMessage({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row gap="sm">
      <Mascot pose="coding" size={96} />
      <SpeechBubble tailSide="left">
        <AppText variant="bodySmall">{children}</AppText>
      </SpeechBubble>
    </Row>
  );
}
