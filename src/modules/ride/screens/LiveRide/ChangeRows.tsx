import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Ride } from '@domain/booking/booking';
import { canChangeRoute } from '@domain/ride/change';
import { isBeforeSearch } from '@domain/ride/schedule';
import { MINUTE } from '@domain/shared/time';
import { ListGroup, ListRow } from '@/components';
import { useNow } from '@/services/useNow';

interface Props {
  ride: Ride;
  onChangeRoute: () => void;
  onChangeTime: () => void;
}

/** The changes that `ride` still allows. */
export function ChangeRows({ ride, onChangeRoute, onChangeTime }: Props): ReactElement | null {
  const { t } = useTranslation('ride');
  const now = useNow(MINUTE);
  if (!canChangeRoute(ride)) return null;
  return (
    <ListGroup>
      {isBeforeSearch(ride, now) && (
        <ListRow icon="calendar-outline" title={t('change.time')} onPress={onChangeTime} />
      )}
      <ListRow
        icon="git-branch-outline"
        title={t('change.route')}
        detail={t('change.routeHint')}
        onPress={onChangeRoute}
      />
    </ListGroup>
  );
}
