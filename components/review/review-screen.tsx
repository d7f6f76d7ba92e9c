import type { ReactNode } from 'react';

import { CelebrationLauncher } from '@/components/celebration/celebration-launcher';
import { SearchButton } from '@/components/navigation/header-buttons';
import { DoubleTapGuard } from '@/components/ui/double-tap-guard';
import { Header } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useAppSelector } from '@/hooks/use-store';
import { selectDueCards } from '@/store/selectors';

import { CardReview } from './card-review';
import { NothingDue } from './nothing-due';
import { ReviewSummary } from './review-summary';

export function ReviewScreen(): ReactNode {
  const dueCards = useAppSelector(selectDueCards);
  const results = useAppSelector((state) => state.reviewSession.results);
  const [dueCard] = dueCards;
  const hasResults = results.length > 0;
  return (
    <Screen>
      <Header title="Review" trailing={<SearchButton />} />
      {dueCard && (
        <CardReview
          key={dueCard.cardId}
          cardId={dueCard.cardId}
          finishedCount={results.length}
          remainingCount={dueCards.length}
        />
      )}
      {!dueCard && (
        <DoubleTapGuard key={String(hasResults)} gap="none" isFlexible>
          {hasResults ? <ReviewSummary results={results} /> : <NothingDue />}
        </DoubleTapGuard>
      )}
      {!dueCard && <CelebrationLauncher />}
    </Screen>
  );
}
