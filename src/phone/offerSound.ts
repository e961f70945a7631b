import { Platform } from 'react-native';
import Sound from 'react-native-sound';

/** Each play loads and releases its own player, since iOS replays a loaded one after a call. */
export function playOfferSound(): void {
  // Where each native project puts src/assets/sounds.
  const directory = Platform.OS === 'android' ? 'asset:/sounds' : Sound.MAIN_BUNDLE;
  const mixWithOthers = true;
  // The Playback category ignores the silent switch.
  Sound.setCategory('Playback', mixWithOthers);
  const sound = new Sound('offer.wav', directory, error => {
    if (error) console.error('Failed to load offer.wav:', error);
    else sound.play(() => sound.release());
  });
}
