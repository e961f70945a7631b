import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ErrorCode } from '@domain/errors';
import type { RideCode } from '@domain/booking/fleet';
import { Banner, LoadingState } from '@/components';
import { errorText } from '@/i18n/errors';
import { useOnline } from '@/services/connectionStore';
import { useDraft } from '../../stores/draft';
import { QuayOffer } from './QuayOffer';
import { styles } from './styles';
import { ServiceRow } from './ServiceRow';
import type { Quote } from './useQuote';

/** Asking again cannot help with these. */
const WRONG_PLACES: ErrorCode[] = ['outside_service_area', 'same_place'];

interface Props {
  quote: Quote;
  chosen: RideCode | undefined;
  onChangePlaces: () => void;
}

export function ServiceRows({ quote, chosen, onChangePlaces }: Props): ReactElement {
  const { t } = useTranslation(['ride', 'common']);
  const online = useOnline();
  const scheduled = useDraft(state => state.scheduledFor !== null);
  const { data: options, error } = quote;
  const nearQuay = options?.find(option => !option.available && option.instead);
  // Rendered first when no service is available, since it is then the only way to continue.
  const quayOffer = nearQuay?.available === false && <QuayOffer option={nearQuay} />;
  const retry = {
    label: t('common:retry'),
    onPress: () => void quote.refetch(),
    busy: quote.isFetching,
  };
  const change = { label: t('picker.changePlaces'), onPress: onChangePlaces };

  return (
    <>
      {!online && (
        <Banner
          status="warning"
          icon="cloud-offline-outline"
          title={t('offline.title')}
          message={t('offline.message')}
        />
      )}
      {online && error && (
        <Banner
          status="danger"
          title={errorText(error)}
          action={WRONG_PLACES.includes(error.code) ? change : retry}
        />
      )}
      {online && quote.isPending && <LoadingState rows={4} label={t('picker.pricing')} />}
      {options?.length === 0 && (
        <Banner status="warning" title={t('picker.closed')} action={retry} />
      )}
      {chosen === undefined && quayOffer}
      {!!options?.length && (
        <View role="radiogroup" aria-label={t('picker.title')} style={styles.rows}>
          {options.map(option => (
            <ServiceRow
              key={option.serviceCode}
              option={option}
              selected={option.serviceCode === chosen}
              scheduled={scheduled}
              onPress={() => useDraft.setState({ serviceCode: option.serviceCode })}
            />
          ))}
        </View>
      )}
      {chosen !== undefined && quayOffer}
    </>
  );
}
