import { at } from '../harness/rentals';
import { card, rental } from './fields';

const block = { vehicleId: 'spare', from: at('13:00'), until: at('15:00') };

export const rentalRequests = {
  rentalAvailability: [{ stationId: 'quay', day: '2027-02-01' }],
  confirmRental: [
    {
      ...rental,
      ...card,
      stationId: 'quay',
      vehicleId: 'spare',
      start: at('13:00'),
      hours: 1,
      quantity: 1,
      declaration: null,
      seenPriceOre: 0,
      seenDepositOre: 0,
    },
    'rider',
  ],
  changeRental: [
    { ...rental, start: at('14:00'), hours: 2, quantity: 1, seenPriceOre: 0, seenDepositOre: 0 },
    'rider',
  ],
  cancelRental: [{ ...rental, seenFeeOre: 50_00 }, 'rider'],
  extendRental: [{ ...rental, hours: 3 }, 'rider'],
  swapRentalVehicle: [{ ...rental, vehicleId: 'spare' }, 'rider'],
  handOverRental: [{ ...rental, proof: { idChecked: true }, licenceChecked: true }, 'host'],
  takeBackRental: [{ ...rental, lateHours: 0, depositKept: null }, 'host'],
  markNoShow: [rental, 'host'],
  cancelHosting: [{ ...rental, reason: 'other' }, 'host'],
  listHostedVehicles: [{}],
  blockVehicle: [block, 'host'],
  unblockVehicle: [block, 'host'],
};
