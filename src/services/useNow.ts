import { useEffect, useState } from 'react';
import { serverNow } from './serverClock';

/** The server's time, renewed every `stepMs`. Use it in the smallest component that needs it. */
export function useNow(stepMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), stepMs);
    return () => clearInterval(timer);
  }, [stepMs]);
  return now;
}
