export { SavePlaceSheet } from './components/SavePlaceSheet';
export { useFavourites } from './hooks/useFavourites';
export { favouriteScreens } from './navigation/favouriteScreens';
export { favouriteOutboxHandlers, followFavourites, useFavouriteStore } from './store';
