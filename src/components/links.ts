import { Linking, Platform, Share } from 'react-native';
import type { Point } from '@domain/shared/geometry';
import { showToast } from './Toast/showToast';
import { i18n } from '@/i18n';

function toastOnFailure(attempt: () => Promise<unknown>, message: string): void {
  Promise.resolve()
    .then(attempt)
    .catch(() => showToast(message, 'danger'));
}

export function callNumber(number: string): void {
  const url = `tel:${number.replace(/[^\d+]/g, '')}`;
  toastOnFailure(() => Linking.openURL(url), i18n.t('links.callFailed', { number }));
}

export function writeMail(address: string): void {
  toastOnFailure(
    () => Linking.openURL(`mailto:${address}`),
    i18n.t('links.mailFailed', { address }),
  );
}

/** Hands the destination to the phone's own maps app. */
export function openDirections(destination: Point | string): void {
  const query =
    typeof destination === 'string'
      ? encodeURIComponent(destination)
      : `${destination.lat},${destination.lng}`;
  const url = Platform.OS === 'ios' ? `maps://?daddr=${query}` : `geo:0,0?q=${query}`;
  toastOnFailure(() => Linking.openURL(url), i18n.t('links.mapsFailed'));
}

export function openWebPage(url: string): void {
  toastOnFailure(() => Linking.openURL(url), i18n.t('links.pageFailed', { url }));
}

export function shareText(message: string): void {
  toastOnFailure(() => Share.share({ message }), i18n.t('links.shareFailed'));
}

export function openAppSettings(): void {
  toastOnFailure(() => Linking.openSettings(), i18n.t('links.settingsFailed'));
}
