import { deviceCalls } from '../standIns/device';

export function playOfferSound(): void {
  deviceCalls.offerSoundCount += 1;
  // A browser refuses to play before the user has interacted with the page.
  new Audio('/sounds/offer.wav').play().catch(error => console.info('No offer sound:', error));
}
