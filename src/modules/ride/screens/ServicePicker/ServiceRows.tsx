import type { ComponentRef, ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SECOND } from '@domain/shared/time';
import { Banner, Column, LoadingState, TextScaleCap } from '@/components';
import { errorText } from '@/i18n/errors';
import { useOnline } from '@/services/connectionStore';
import { useNow } from '@/services/useNow';
import { isPlaceError } from '../../queries';
import { ServiceRow } from './ServiceRow';
import type { ServiceChoice } from './useServiceChoice';

interface Props {
  choice: ServiceChoice;
  scheduledFor: number | null;
  selectedRowRef: Ref<ComponentRef<typeof View>>;
  onChangePlaces: () => void;
}

export function ServiceRows({
  choice,
  scheduledFor,
  selectedRowRef,
  onChangePlaces,
}: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const isOnline = useOnline();
  const now = useNow(30 * SECOND);
  const { status, rows, error } = choice;
  const retry = { label: t('common:retry'), onPress: choice.refetch, busy: choice.isFetching };
  const change = { label: t('picker.changePlaces'), onPress: onChangePlaces };

  return (
    // Capped, so that the selected row fits in view.
    <TextScaleCap>
      {!isOnline && (
        <Banner
          status="warning"
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      {isOnline && error && (
        <Banner
          status="danger"
          title={errorText(error)}
          action={isPlaceError(error) ? change : retry}
        />
      )}
      {isOnline && status === 'pricing' && <LoadingState label={t('confirm.pricing')} />}
      {status === 'no_service' && rows.length === 0 && (
        <Banner status="warning" title={t('picker.closed')} action={retry} />
      )}
      {rows.length > 0 && (
        <Column gap="sm" role="radiogroup" aria-label={t('picker.title')}>
          {rows.map(option => (
            <View
              key={option.serviceCode}
              ref={option === choice.option ? selectedRowRef : undefined}
            >
              <ServiceRow
                option={option}
                isSelected={option === choice.option}
                scheduledFor={scheduledFor}
                now={now}
              />
            </View>
          ))}
        </Column>
      )}
    </TextScaleCap>
  );
}
