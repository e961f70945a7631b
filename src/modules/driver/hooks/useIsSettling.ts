import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '@/components';

/** True just after mounting, while a tap was probably meant for the control that was there before. */
export function useIsSettling(): boolean {
  const [isSettling, setIsSettling] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsSettling(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return isSettling;
}
