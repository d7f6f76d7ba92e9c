import { useState, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CloseButton, SearchButton } from '@/components/navigation/header-buttons';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import type { ScreenProps } from '@/types/navigation';

import { CardPrompt } from './card-prompt';

/** Repeats cards until each is recalled. It dispatches nothing, so no XP or schedule changes. */
export function CardPracticeScreen({ route, navigation }: ScreenProps<'CardPractice'>): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const [queue, setQueue] = useState(route.params.cardIds);
  const [queueIndex, setQueueIndex] = useState(0);
  const cardId = queue[queueIndex];
  if (cardId === undefined) throw new Error(`No card at queueIndex ${queueIndex}`);
  const remainingCount = queue.length - queueIndex;

  function requeueCard(forgottenCardId: string): void {
    setQueue([...queue, forgottenCardId]);
    setQueueIndex(queueIndex + 1);
  }

  function finishCard(): void {
    if (remainingCount === 1) navigation.goBack();
    else setQueueIndex(queueIndex + 1);
  }

  return (
    <Screen>
      <Header
        title="Another look"
        leading={<CloseButton label="Close cards" />}
        trailing={<SearchButton />}
      />
      <Column isFlexible style={{ paddingBottom: bottom }}>
        <CardPrompt
          key={queueIndex}
          cardId={cardId}
          finishedCount={route.params.cardIds.length - remainingCount}
          remainingCount={remainingCount}
        >
          <Row gap="sm">
            <Button label="Not yet" tone="danger" isFlexible onPress={() => requeueCard(cardId)} />
            <Button label="Got it" tone="success" isFlexible onPress={finishCard} />
          </Row>
        </CardPrompt>
      </Column>
    </Screen>
  );
}
