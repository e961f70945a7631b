export type RentalErrorCode = never;
