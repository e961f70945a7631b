import { useEffect } from 'react';
import { usePosition } from '@/modules/booking';
import { useIsInputLocked } from '@/services/inputLock';
import { followRider } from '../../planning/draft';
import { useDraft } from '../../stores/draft';

function moveDraftWithRider(): void {
  useDraft.setState(({ draft }) => ({
    draft: draft && followRider(draft, usePosition.getState().point),
  }));
}

/** Keeps a pickup at "My position" with the rider, except while Confirm is on its way. */
export function useFollowRider(): void {
  const isLocked = useIsInputLocked();
  useEffect(() => {
    if (isLocked) return undefined;
    moveDraftWithRider();
    return usePosition.subscribe(moveDraftWithRider);
  }, [isLocked]);
}
