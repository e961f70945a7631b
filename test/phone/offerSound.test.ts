import { NativeModules } from 'react-native';
import { playOfferSound } from '@/phone/offerSound';

const { RNSound } = NativeModules;

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

it('plays the bundled file over other audio', async () => {
  playOfferSound();
  await jest.runAllTimersAsync();
  expect(RNSound.setCategory).toHaveBeenCalledWith('Playback', true);
  expect(RNSound.play).toHaveBeenCalledTimes(1);
});

it('releases the player once it has finished', async () => {
  playOfferSound();
  await jest.runAllTimersAsync();
  expect(RNSound.release).toHaveBeenCalledWith(RNSound.play.mock.lastCall[0]);
});

it('logs a file that fails to load, and plays nothing', async () => {
  const logError = jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  RNSound.prepare.mockImplementationOnce((_file, _key, _options, callback) =>
    callback({ code: -1 }),
  );
  playOfferSound();
  await jest.runAllTimersAsync();
  expect(logError).toHaveBeenCalledWith('Failed to load offer.wav:', { code: -1 });
  expect(RNSound.play).not.toHaveBeenCalled();
});
