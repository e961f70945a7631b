import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import type { WorkSummary } from '@domain/history/workSummary';
import { MINUTE } from '@domain/shared/time';
import {
  Button,
  Card,
  Column,
  EmptyState,
  Failure,
  LabelValue,
  QueryState,
  Screen,
} from '@/components';
import { useFormat } from '@/i18n/format';
import { useOnline } from '@/services/connectionStore';
import { useNow } from '@/services/useNow';
import { PastJobCard } from '../components/PastJobCard/PastJobCard';
import { StaleListBanner } from '../components/StaleListBanner/StaleListBanner';
import { usePastJobs, useRefreshOnFocus, useWorkSummary } from '../hooks/workQueries';
import { styles } from './styles';

const PERIODS = ['today', 'week'] as const;

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const isOnline = useOnline();
  const now = useNow(MINUTE);
  const summary = useWorkSummary();
  const jobs = usePastJobs();
  useRefreshOnFocus('history');

  if (!summary.data || !jobs.data) {
    return (
      <Screen title={t('history.title')}>
        <QueryState query={summary.data ? jobs : summary} />
      </Screen>
    );
  }

  const header = (
    <Column>
      <StaleListBanner error={jobs.isRefetchError ? jobs.error : summary.error} />
      <SummaryCard summary={summary.data} />
    </Column>
  );
  const footer = (
    <Column>
      <Failure error={jobs.isFetchNextPageError ? jobs.error : null} />
      <Button
        variant="outlined"
        label={t('common:showMore')}
        disabled={!isOnline}
        busy={jobs.isFetching}
        onPress={() => void jobs.fetchNextPage({ cancelRefetch: false })}
      />
    </Column>
  );
  return (
    <Screen title={t('history.title')} scroll={false}>
      <FlatList
        tabIndex={0}
        data={jobs.data}
        keyExtractor={job => job.bookingId}
        renderItem={({ item }) => <PastJobCard job={item} now={now} />}
        contentContainerStyle={styles.list}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="receipt-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
        ListFooterComponent={jobs.hasNextPage ? footer : null}
      />
    </Screen>
  );
}

function SummaryCard({ summary }: { summary: WorkSummary }): ReactElement {
  const { t } = useTranslation('driver');
  const format = useFormat();
  const { rating } = summary;
  return (
    <Card variant="tinted">
      {PERIODS.map(period => (
        <LabelValue
          key={period}
          tone="primary"
          label={`${t(`history.${period}`)} · ${t('history.jobs', { count: summary[period].jobCount })}`}
          value={format.money(summary[period].amountOre)}
        />
      ))}
      <LabelValue
        label={t('history.rating')}
        value={rating === null ? t('history.unrated') : format.number(rating, 1)}
      />
    </Card>
  );
}
