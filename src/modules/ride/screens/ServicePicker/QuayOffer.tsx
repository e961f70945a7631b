import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnreachableOption } from '@domain/ride/quote';
import { ListGroup, ListRow } from '@/components';
import { useFormat } from '@/i18n/format';
import { useDraft } from '../../stores/draft';

/** Moves the trip's ends to the quays nearby, which brings it within reach of a vessel. */
export function QuayOffer({
  option: { instead, serviceCode },
}: {
  option: UnreachableOption;
}): ReactElement | null {
  const { t } = useTranslation('ride');
  const format = useFormat();
  if (!instead) return null;
  const { pickup, dropoff } = instead;

  const detail = [
    pickup &&
      t('picker.fromQuay', {
        quay: pickup.quay.label,
        distance: format.distance(pickup.distanceM),
      }),
    dropoff &&
      t('picker.toQuay', {
        quay: dropoff.quay.label,
        distance: format.distance(dropoff.distanceM),
      }),
  ];

  function accept(): void {
    useDraft.setState({
      serviceCode,
      ...(pickup && { pickup: pickup.quay }),
      ...(dropoff && { dropoff: dropoff.quay }),
    });
  }

  return (
    <ListGroup>
      <ListRow
        icon="walk-outline"
        title={t('picker.useQuay')}
        detail={detail.filter(Boolean).join('\n')}
        onPress={accept}
      />
    </ListGroup>
  );
}
