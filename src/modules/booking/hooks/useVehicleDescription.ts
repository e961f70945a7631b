import { vehicleDescription } from '@domain/rental/names';
import { translateColour } from '@domain/booking/vehicleColours';
import { useLanguage } from '@/i18n/useLanguage';

/** Returns `vehicleDescription` with the vehicle's colour in the user's language. */
export function useVehicleDescription(): typeof vehicleDescription {
  const language = useLanguage();
  return vehicle =>
    vehicleDescription({ ...vehicle, colour: translateColour(vehicle.colour, language) });
}
