export { Thumbnail } from './components/Thumbnail/Thumbnail';
export { useRentalWords } from './hooks/useRentalWords';
export { RentalListeners } from './navigation/RentalListeners';
export { rentalScreens } from './navigation/rentalScreens';
export { RentalsScreen } from './screens/RentalsScreen/RentalsScreen';
export { useHosted, usePickupCodes } from './stores';
