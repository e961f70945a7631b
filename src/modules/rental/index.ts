export { NearRental } from './components/NextRental/NextRental';
export { VehicleRow } from './components/VehicleRow/VehicleRow';
export { RENTAL_QUERIES, useCatalogue } from './hooks/useCatalogue';
export { useRentalCommand } from './hooks/useRentalCommand';
export { useRentalWords } from './hooks/useRentalWords';
export { RentalListeners } from './navigation/RentalListeners';
export { rentalScreens } from './navigation/rentalScreens';
export { RentalsScreen } from './screens/RentalsScreen/RentalsScreen';
export { usePickupCodes } from './stores';
