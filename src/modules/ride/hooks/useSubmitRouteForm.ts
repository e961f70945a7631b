import { useNavigation } from '@react-navigation/native';
import { usePosition } from '@/modules/booking';
import { createDraft, createTourDraft, replaceRoute } from '../planning/draft';
import {
  activateField,
  chooseValue,
  findIncompleteIndex,
  getFieldRole,
  resolveRoute,
  type RouteForm,
} from '../planning/routeForm';
import { isNamed, type Waypoint } from '../planning/waypoint';
import { setHomePickup, useDraft } from '../stores/draft';
import { useOpenServicePicker } from './useOpenServicePicker';

interface RouteFormActions {
  /** Goes on to the price if `form` is complete. */
  submit(form: RouteForm): void;
  /** Fills in the active field and submits. A tour sets the whole trip. */
  choose(form: RouteForm, value: Waypoint | 'position'): void;
}

/** `onIncomplete` gets the form with its first incomplete field active. */
export function useSubmitRouteForm(onIncomplete: (form: RouteForm) => void): RouteFormActions {
  const navigation = useNavigation();
  const openServicePicker = useOpenServicePicker();

  function submit(form: RouteForm): void {
    const position = usePosition.getState().point;
    const route = resolveRoute(form, position);
    if (!route) return onIncomplete(activateField(form, findIncompleteIndex(form, position)));

    const { target } = form;
    if (typeof target === 'object') {
      // Back from the new price leads to the form as it was submitted.
      navigation.navigate('PlaceSearch', { form }, { pop: true });
      return navigation.navigate('ChangeRide', { bookingId: target.bookingId, route });
    }
    const { draft } = useDraft.getState();
    openServicePicker(
      target === 'draft' && draft ? replaceRoute(draft, route) : createDraft(route),
    );
  }

  function choose(form: RouteForm, value: Waypoint | 'position'): void {
    if (value !== 'position' && isNamed(value) && value.tour) {
      return openServicePicker(createTourDraft(value, value.tour));
    }
    if (getFieldRole(form) === 'pickup') setHomePickup(value === 'position' ? null : value);
    submit(chooseValue(form, value));
  }

  return { submit, choose };
}
