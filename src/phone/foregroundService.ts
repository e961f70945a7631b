import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import { requestNotifications } from 'react-native-permissions';
import { brandColours } from '@/theme';
import { checkPermission } from './locationPermission';

interface Notice {
  title: string;
  text: string;
}

export interface ForegroundService {
  start(notice: Notice): void;
  stop(): void;
  /** Starts a requested service that could not start before. */
  retry(): void;
}

/** Android stops an app's timers and GPS behind other apps unless it shows a notification. */
export function createForegroundService(): ForegroundService {
  let requestedNotice: Notice | null = null;
  let queue: Promise<unknown> = Promise.resolve();

  /** Runs one step at a time, so that a stop cannot overtake its start. */
  function enqueue(step: () => Promise<unknown>): void {
    if (Platform.OS !== 'android') return;
    queue = queue.then(step).catch(error => console.error('Foreground service:', error));
  }

  async function reconcile(): Promise<void> {
    const isRequested = requestedNotice !== null;
    if (isRequested === BackgroundService.isRunning()) return;
    if (!isRequested) return BackgroundService.stop();
    if ((await canStartService()) && requestedNotice) await startService(requestedNotice);
  }

  return {
    start(notice) {
      requestedNotice = notice;
      // The service runs whatever the answer. A refusal only hides the notification.
      enqueue(() => requestNotifications());
      enqueue(reconcile);
    },
    stop() {
      requestedNotice = null;
      enqueue(reconcile);
    },
    retry: () => enqueue(reconcile),
  };
}

/**
 * From Android 14, a `location` service that starts without the permission, or behind another app,
 * throws a SecurityException in native code, where JavaScript cannot catch it.
 */
async function canStartService(): Promise<boolean> {
  return (await checkPermission()) === 'granted' && AppState.currentState === 'active';
}

function startService({ title, text }: Notice): Promise<void> {
  return BackgroundService.start(() => new Promise(() => {}), {
    taskName: 'online',
    taskTitle: title,
    taskDesc: text,
    taskIcon: { name: 'ic_notification', type: 'drawable' },
    color: brandColours.green,
    foregroundServiceType: ['location'],
  });
}
