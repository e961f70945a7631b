import { useNavigation } from '@react-navigation/native';
import { toServicePicker } from '../navigation/routes';
import { setEnd, useDraft, type ChosenPlace, type End } from '../stores/draft';

/**
 * Sets one end of the trip. With both ends known it opens the Service Picker; otherwise it answers
 * with the end that is still missing.
 */
export function useChoosePlace(
  here: ChosenPlace | null,
): (end: End, place: ChosenPlace | null) => End | null {
  const navigation = useNavigation();
  return (end, place) => {
    setEnd(end, place);
    const { pickup, dropoff } = useDraft.getState();
    if (!pickup && !here) return 'pickup';
    if (!dropoff) return 'dropoff';
    if (!pickup) useDraft.setState({ pickup: here, pickupIsHeld: true });
    navigation.dispatch(toServicePicker());
    return null;
  };
}
