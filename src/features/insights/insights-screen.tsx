import { useRouter } from 'expo-router';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import { memo, useMemo, type ReactNode } from 'react';

import { toLocalDate } from '@/domain/time/local-date';
import { useNowMs } from '@/services/use-clock';
import { useEntryReader, usePreference } from '@/store/store-hooks';
import { EmptyState } from '@/ui/empty-state';
import { useFocusedValue } from '@/ui/navigation/use-focused-value';
import { Screen } from '@/ui/screen';
import { ScreenScrollView } from '@/ui/screen-scroll-view';

import { CategoryBreakdown } from './category-breakdown';
import { BarChartCard } from './charts/bar-chart-card';
import { HourHeatCard } from './charts/hour-heat-card';
import { calculateComparedMinutes, calculateInsights, type Insights } from './model/insights';
import type { Period } from './model/period';
import { describeChange } from './model/period-labels';
import { PeriodSelector } from './period-selector';
import { StatTiles } from './stat-tiles';
import { usePeriod } from './use-period';

export function InsightsScreen(): ReactNode {
  const entryReader = useFocusedValue(useEntryReader());
  const weekStart = useFocusedValue(usePreference('weekStart'));
  const nowMs = useFocusedValue(useNowMs());
  const today = toLocalDate(nowMs);
  const controls = usePeriod(today, weekStart);
  const { period } = controls;
  const insights = useMemo(
    () => calculateInsights(entryReader, period, weekStart),
    [entryReader, period, weekStart],
  );
  const comparedMin = useMemo(
    () => calculateComparedMinutes(entryReader, period, nowMs),
    [entryReader, period, nowMs],
  );

  return (
    <Screen presentation="tab">
      <ScreenScrollView title="Insights" gap={12}>
        <PeriodSelector {...controls} today={today} />
        {insights ? (
          <InsightsCards
            insights={insights}
            period={period}
            changeText={describeChange(insights.totals.durationMin - comparedMin, period, today)}
          />
        ) : (
          <EmptyState
            icon={ChartPie}
            title="No activities in this range."
            message="Log something on the Timeline, or look at another range."
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

type InsightsCardsProps = { insights: Insights; period: Period; changeText: string };

const InsightsCards = memo(function InsightsCards({
  insights,
  period,
  changeText,
}: InsightsCardsProps): ReactNode {
  const router = useRouter();

  function openEntryList(filter: { categoryId: string } | { highImpact: 'true' }): void {
    router.navigate({
      pathname: '/entries',
      params: { from: period.from, to: period.to, ...filter },
    });
  }

  return (
    <>
      <CategoryBreakdown
        totals={insights.totals}
        onSelect={(categoryId) => openEntryList({ categoryId })}
      />
      <StatTiles
        insights={insights}
        changeText={changeText}
        onOpenHighImpact={() => openEntryList({ highImpact: 'true' })}
      />

      <BarChartCard
        series={insights.barSeries}
        focusedDate={period.kind === 'day' ? period.from : null}
      />
      <HourHeatCard minutesByHour={insights.minutesByHour} />
    </>
  );
});
