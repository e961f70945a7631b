import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { PricedOption } from '@domain/ride/quote';
import { MAX_STOPS, type Itinerary } from '@domain/ride/stops';
import { Fill, Icon, ListGroup, ListRow, Row, Segmented, Text, Touchable } from '@/components';
import { useFormat } from '@/i18n/format';
import { useTextScale } from '@/theme';
import { usePartyFacts } from '../../hooks/usePartyFacts';
import { useStopLabel } from '../../hooks/useStopLabel';
import type { Draft } from '../../planning/draft';
import { updateDraft } from '../../stores/draft';
import { useStyles } from './styles';

export type DetailSheet = 'party' | 'note' | 'price';

/** The narrowest screens, in unscaled points, on which each fits beside Now and Schedule. */
const MIN_WIDTH = { party: 320, note: 384 };

/** Which controls are pinned above the rows. The others are listed under them. */
function usePinnedControls(): Record<keyof typeof MIN_WIDTH, boolean> {
  const width = useSafeAreaFrame().width / useTextScale();
  return { party: width >= MIN_WIDTH.party, note: width >= MIN_WIDTH.note };
}

interface Props {
  draft: Draft;
  onOpenSheet: (sheet: DetailSheet) => void;
}

export function RideControls({
  draft,
  onSchedule,
  onOpenSheet,
}: Props & { onSchedule: () => void }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation('ride');
  const isPinned = usePinnedControls();
  const hasParty = usePartyFacts(draft).length > 0;
  const hasNote = draft.note !== '';

  return (
    <Row>
      <Fill>
        <Segmented
          label={t('schedule.title')}
          options={[
            { value: 'now', label: t('picker.now') },
            { value: 'schedule', label: t('picker.schedule') },
          ]}
          value={draft.scheduledFor === null ? 'now' : 'schedule'}
          onChange={when => (when === 'now' ? updateDraft({ scheduledFor: null }) : onSchedule())}
        />
      </Fill>
      {isPinned.party && (
        <Touchable
          label={`${t('party.title')}, ${t('party.count', { count: draft.passengers })}`}
          style={[styles.extra, hasParty && styles.filledExtra]}
          onPress={() => onOpenSheet('party')}
        >
          <Icon name={hasParty ? 'person' : 'person-outline'} size="small" />
          <Text variant="strong">{draft.passengers}</Text>
        </Touchable>
      )}
      {isPinned.note && (
        <Touchable
          label={t('note.title')}
          style={[styles.extra, hasNote && styles.filledExtra]}
          onPress={() => onOpenSheet('note')}
        >
          <Icon name={hasNote ? 'chatbubble-ellipses' : 'chatbubble-ellipses-outline'} />
        </Touchable>
      )}
    </Row>
  );
}

interface RowsProps extends Props {
  option: PricedOption | undefined;
  /** Given when the header has no room for both ends. */
  itinerary: Itinerary | null;
  onChangePlaces: () => void;
  onAddStop: () => void;
}

export function RideDetailRows({
  draft,
  option,
  itinerary,
  onChangePlaces,
  onAddStop,
  onOpenSheet,
}: RowsProps): ReactElement {
  const { t } = useTranslation('ride');
  const format = useFormat();
  const getStopLabel = useStopLabel();
  const isPinned = usePinnedControls();
  const partyFacts = usePartyFacts(draft);
  const distance = option ? format.distance(option.distanceM) : '';

  return (
    <ListGroup>
      {itinerary && (
        <ListRow
          icon="navigate-outline"
          title={t('from', { place: getStopLabel(itinerary.pickup) })}
          detail={t('to', { place: getStopLabel(itinerary.dropoff) })}
          onPress={onChangePlaces}
        />
      )}
      {!isPinned.party && (
        <ListRow
          icon="person-outline"
          title={t('party.title')}
          detail={partyFacts.join(' · ')}
          onPress={() => onOpenSheet('party')}
        />
      )}
      {!isPinned.note && (
        <ListRow
          icon="chatbubble-ellipses-outline"
          title={t('note.title')}
          detail={draft.note}
          onPress={() => onOpenSheet('note')}
        />
      )}
      {draft.route.stops.length < MAX_STOPS && (
        <ListRow icon="add" title={t('search.addStop')} onPress={onAddStop} />
      )}
      {option && (
        <ListRow
          icon="receipt-outline"
          title={t('price.title')}
          detail={option.estimated ? t('price.estimatedDistance', { distance }) : distance}
          onPress={() => onOpenSheet('price')}
        />
      )}
    </ListGroup>
  );
}
