import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ONLINE_LEAD_MS, PREORDER_RADIUS_M, type Preorder } from '@domain/ride/reservation';
import { MINUTE } from '@domain/shared/time';
import { Button, EmptyState, IconButton, QueryState, Screen, Section, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { useOnline } from '@/services/connectionStore';
import { useNow } from '@/services/useNow';
import { PreorderCard } from '../components/PreorderCard/PreorderCard';
import { ReleaseSheet, ReserveSheet } from '../components/ReservationSheets/ReservationSheets';
import { StaleListBanner } from '../components/StaleListBanner/StaleListBanner';
import { useOwnPosition } from '../hooks/useOwnPosition';
import { usePreorders, useRefreshOnFocus } from '../hooks/workQueries';
import { useDriver } from '../store';

const SHEETS = { reserve: ReserveSheet, release: ReleaseSheet };

export function PreordersScreen(): ReactElement {
  const { t } = useTranslation('driver');
  const isOnline = useOnline();
  const now = useNow(MINUTE);
  const hasPosition = useOwnPosition() !== null;
  const preorders = usePreorders();
  // Held here, since a card moves between the sections while its sheet is open.
  const [sheet, setSheet] = useState<{ action: keyof typeof SHEETS; preorder: Preorder }>();
  useRefreshOnFocus('preorders');

  const ActionSheet = sheet && SHEETS[sheet.action];
  const { data } = preorders;
  return (
    <Screen
      title={t('preorders.title')}
      action={
        <IconButton
          icon="refresh"
          label={t('preorders.refresh')}
          disabled={!isOnline || preorders.isFetching}
          onPress={() => void preorders.refetch()}
        />
      }
    >
      {data ? <StaleListBanner error={preorders.error} /> : <QueryState query={preorders} />}
      {data && data.reserved.length > 0 && (
        <Section title={t('preorders.reserved')}>
          {data.reserved.map(preorder => (
            <PreorderCard key={preorder.bookingId} preorder={preorder} now={now}>
              <OnlineDeadline preorder={preorder} />
              <Button
                variant="outlined"
                label={t('preorders.release')}
                disabled={!isOnline}
                onPress={() => setSheet({ action: 'release', preorder })}
              />
            </PreorderCard>
          ))}
        </Section>
      )}
      {data && data.open.length > 0 && (
        <Section title={t('preorders.open')}>
          {data.open.map(preorder => (
            <PreorderCard key={preorder.bookingId} preorder={preorder} now={now}>
              <Button
                label={t('preorders.reserve')}
                disabled={!isOnline}
                onPress={() => setSheet({ action: 'reserve', preorder })}
              />
            </PreorderCard>
          ))}
        </Section>
      )}
      {data?.open.length === 0 && (
        <EmptyState
          icon="calendar-outline"
          title={t('preorders.emptyTitle')}
          message={
            hasPosition
              ? t('preorders.emptyMessage', { kilometres: PREORDER_RADIUS_M / 1000 })
              : t('preorders.noPosition')
          }
        />
      )}
      {ActionSheet && (
        <ActionSheet preorder={sheet.preorder} now={now} onClose={() => setSheet(undefined)} />
      )}
    </Screen>
  );
}

function OnlineDeadline({ preorder }: { preorder: Preorder }): ReactElement {
  const { t } = useTranslation(['driver', 'common']);
  const format = useFormat();
  const plateOrName = useDriver(
    ({ vehicles }) => vehicles?.find(({ id }) => preorder.vehicleIds.includes(id))?.plateOrName,
  );
  return (
    <Text>
      {t('preorders.beOnline', {
        time: format.time(preorder.scheduledFor - ONLINE_LEAD_MS),
        vehicle: plateOrName ?? t(`common:service.${preorder.serviceCode}`),
      })}
    </Text>
  );
}
