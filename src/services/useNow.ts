import { useEffect, useState } from 'react';
import { onClockCorrected, serverNow } from './serverClock';

/** The server's time, renewed every `stepMs`. Use it in the smallest component that needs it. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const renew = (): void => setNow(serverNow());
    const timer = setInterval(renew, stepMs);
    const stopListening = onClockCorrected(renew);
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [stepMs]);
  return now;
}
