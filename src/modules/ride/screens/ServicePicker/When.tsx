import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '@domain/shared/time';
import { ListGroup, ListRow, Segmented } from '@/components';
import { useFormat } from '@/i18n/format';
import { useNow } from '@/services/useNow';
import { useDraft } from '../../stores/draft';

interface Props {
  onSchedule: () => void;
}

export function NowOrSchedule({ onSchedule }: Props): ReactElement {
  const { t } = useTranslation('ride');
  const scheduled = useDraft(state => state.scheduledFor !== null);
  return (
    <Segmented
      label={t('schedule.title')}
      options={[
        { value: 'now', label: t('picker.now') },
        { value: 'schedule', label: t('picker.schedule') },
      ]}
      value={scheduled ? 'schedule' : 'now'}
      onChange={when => (when === 'now' ? useDraft.setState({ scheduledFor: null }) : onSchedule())}
    />
  );
}

export function ScheduledTime({ onSchedule }: Props): ReactElement | null {
  const format = useFormat();
  const now = useNow(MINUTE);
  const scheduledFor = useDraft(state => state.scheduledFor);
  if (scheduledFor === null) return null;
  return (
    <ListGroup>
      <ListRow
        icon="calendar-outline"
        title={format.dayTime(scheduledFor, now)}
        onPress={onSchedule}
      />
    </ListGroup>
  );
}
