import Toast from 'react-native-toast-message';
import type { Status } from '@/theme';

const SHOWN_MS = 3000;
const READING_MS_PER_LETTER = 40;
/** An open Sheet hosts the toasts, so one that is closing gets a moment to hand them back. */
const HAND_OVER_MS = 80;

/** Tells of an outcome. Anything that the user must act on belongs in a Banner. */
export function showToast(title: string, status: Status = 'success', message?: string): void {
  const letters = title.length + (message?.length ?? 0);
  setTimeout(() => {
    Toast.show({
      type: 'banner',
      props: { title, status, message },
      visibilityTime: SHOWN_MS + letters * READING_MS_PER_LETTER,
    });
  }, HAND_OVER_MS);
}
