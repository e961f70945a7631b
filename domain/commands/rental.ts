export const rentalCommands = {};
