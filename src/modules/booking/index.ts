export { DayChooser } from './components/DayTimePicker/DayChooser';
export { DayTimePicker } from './components/DayTimePicker/DayTimePicker';
export { FareBreakdown } from './components/FareBreakdown/FareBreakdown';
export { SafetySheet } from './components/SafetySheet/SafetySheet';
export { useVehicleDescription } from './hooks/useVehicleDescription';
export { followPosition, usePosition } from './position';
export { listenToDriverPosition } from './queries';
export { followBookings, rememberBookings, useBooking, useBookings } from './store';
