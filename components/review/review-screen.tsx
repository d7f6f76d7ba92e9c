import type { ReactNode } from 'react';

import { SearchButton } from '@/components/navigation/header-buttons';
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
  return (
    <Screen>
      <Header title="Review" trailing={<SearchButton />} />
      {dueCard && (
        <CardReview
          key={dueCard.cardId}
          cardId={dueCard.cardId}
          gradedCount={results.length}
          remainingCount={dueCards.length}
        />
      )}
      {!dueCard && (results.length > 0 ? <ReviewSummary results={results} /> : <NothingDue />)}
    </Screen>
  );
}
