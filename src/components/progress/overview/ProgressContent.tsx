import type { ReactNode } from 'react';

import type { Progress } from '@/api/generated';
import type { ProgressFilter } from '@/domain/progress/filter';

import { ComparisonCard } from './ComparisonCard';
import { EcoScoreCard } from './EcoScoreCard';
import { EmptyPeriodCard, GettingStartedCard } from './EmptyCards';
import { FootprintChart } from './FootprintChart';
import { GroupBreakdown } from './GroupBreakdown';
import { AvoidedHero, HeadlineStats } from './Headline';
import { InviteCard, MemberBreakdown } from './Household';
import { ProgressFooter } from './ProgressFooter';
import { Suggestions } from './Suggestions';
import { PendingSwaps, RecentSwaps } from './SwapSections';

interface ProgressContentProps {
  progress: Progress;
  filter: ProgressFilter;
  onFilterChange: (filter: ProgressFilter) => void;
}

/** A section renders nothing if it has no data. */
export function ProgressContent({
  progress,
  filter,
  onFilterChange,
}: ProgressContentProps): ReactNode {
  const isHousehold = filter.scope === 'household';
  const inviteCard = isHousehold && !progress.hasSharedList && <InviteCard />;
  const pendingSwaps = <PendingSwaps progress={progress} isHousehold={isHousehold} />;

  if (progress.purchaseCount === 0) {
    return (
      <>
        <AvoidedHero avoidedKg={0} />
        {inviteCard}
        {pendingSwaps}
        {progress.hasEarlierPurchases ? (
          <EmptyPeriodCard onShowAll={() => onFilterChange({ ...filter, days: 'all' })} />
        ) : (
          <GettingStartedCard />
        )}
      </>
    );
  }
  return (
    <>
      <AvoidedHero avoidedKg={progress.co2AvoidedKg} />
      <HeadlineStats progress={progress} />
      {inviteCard}
      <FootprintChart key={filter.days} progress={progress} days={filter.days} />
      <RecentSwaps swaps={progress.recentSwaps} filter={filter} />
      {pendingSwaps}
      <MemberBreakdown progress={progress} />
      <Suggestions suggestions={progress.suggestions} />
      <ComparisonCard progress={progress} days={filter.days} />
      <GroupBreakdown groups={progress.groups} totalKg={progress.totalFootprintKg} />
      <EcoScoreCard progress={progress} />
      <ProgressFooter progress={progress} filter={filter} />
    </>
  );
}
