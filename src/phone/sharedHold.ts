/**
 * Lets several callers hold one switch of the phone. It is turned on for the first and off after
 * the last, and releasing twice does no harm.
 */
export function sharedHold<Args extends unknown[]>(
  turnOn: (...args: Args) => void,
  turnOff: () => void,
): (...args: Args) => () => void {
  const holders = new Set<object>();

  return (...args) => {
    const holder = {};
    holders.add(holder);
    if (holders.size === 1) turnOn(...args);
    return () => {
      if (holders.delete(holder) && holders.size === 0) turnOff();
    };
  };
}
