import { Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { requestNotifications } from 'react-native-permissions';
import { brandColours } from '@/theme';

let lastStep = Promise.resolve();

/** One step at a time, so that going offline at once cannot overtake going online. */
function onAndroid(step: () => Promise<void>): void {
  if (Platform.OS !== 'android') return;
  lastStep = lastStep.then(step).catch(error => console.error('Foreground service:', error));
}

/** Android stops an app's timers and GPS behind other apps unless it shows a notification. */
export function startForegroundService(notice: { title: string; text: string }): void {
  onAndroid(async () => {
    // The service runs whatever the answer. A refusal only hides the notification.
    await requestNotifications();
    await BackgroundService.start(() => new Promise(() => {}), {
      taskName: 'online',
      taskTitle: notice.title,
      taskDesc: notice.text,
      taskIcon: { name: 'ic_notification', type: 'drawable' },
      color: brandColours.green,
      foregroundServiceType: ['location'],
    });
  });
}

export function stopForegroundService(): void {
  onAndroid(() => BackgroundService.stop());
}
