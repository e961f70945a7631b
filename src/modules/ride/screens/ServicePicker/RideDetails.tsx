import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CANCEL_FEE_ORE } from '@domain/booking/cancellation';
import type { PricedOption } from '@domain/ride/quote';
import { ListGroup, ListRow, Sheet, StopsTimeline, Text } from '@/components';
import { useFormat } from '@/i18n/format';
import { FareBreakdown } from '@/modules/booking';
import { useDraft } from '../../stores/draft';
import { NoteSheet } from './NoteSheet';

/** The chosen ride's fare lines and the note to its driver, each one tap away. */
export function RideDetails({ option }: { option: PricedOption }): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const note = useDraft(state => state.note.trim());
  const [open, setOpen] = useState<'price' | 'note' | null>(null);
  const distance = format.distance(option.distanceM);
  const close = (): void => setOpen(null);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="receipt-outline"
          title={t('price.title')}
          detail={option.estimated ? t('price.estimatedDistance', { distance }) : distance}
          onPress={() => setOpen('price')}
        />
        <ListRow
          icon="chatbubble-outline"
          title={t('note.title')}
          detail={note}
          onPress={() => setOpen('note')}
        />
      </ListGroup>
      <Sheet visible={open === 'price'} title={t('price.title')} onClose={close}>
        <StopsTimeline pickup={option.pickup.label} destination={option.dropoff.label} />
        <FareBreakdown lines={option.fare.lines} />
        {option.estimated && <Text tone="muted">{t('price.estimate')}</Text>}
        <Text tone="muted">{t('price.terms')}</Text>
        <Text tone="muted">{t('price.cancelling', { fee: format.money(CANCEL_FEE_ORE) })}</Text>
      </Sheet>
      <NoteSheet visible={open === 'note'} onClose={close} />
    </>
  );
}
