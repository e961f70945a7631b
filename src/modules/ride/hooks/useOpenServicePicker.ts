import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { Ride } from '@domain/booking/booking';
import { serverNow } from '@/services/serverClock';
import { useServices } from '@/services/services';
import { toServicePicker } from '../navigation/routes';
import { createDraftFromRide, type Draft } from '../planning/draft';
import { buildDraftQuoteQuery } from '../queries';
import { useDraft } from '../stores/draft';

/** The quote is asked for first, so that the server works while the screen is built. */
export function useOpenServicePicker(): (draft: Draft) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const { firebase } = useServices();
  return draft => {
    void queryClient.prefetchQuery(buildDraftQuoteQuery(firebase, draft, draft.route));
    useDraft.setState({ draft });
    navigation.dispatch(toServicePicker());
  };
}

/** Opens the Service Picker, filled in from an ended ride. It books nothing. */
export function useBookAgain(): (ride: Ride) => void {
  const openServicePicker = useOpenServicePicker();
  return ride => openServicePicker(createDraftFromRide(ride, serverNow()));
}
