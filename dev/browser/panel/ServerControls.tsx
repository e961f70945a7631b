import { useEffect, useState, type ReactElement } from 'react';
import { formats } from '@domain/shared/format';
import { DAY, HOUR, MINUTE, SECOND } from '@domain/shared/time';
import { useNow } from '@/services/useNow';
import type { Controls } from '../../controls';
import type { PaymentPlan } from '../../functions/documents';

const JUMPS = { '+1 min': MINUTE, '+15 min': 15 * MINUTE, '+1 h': HOUR, '+1 day': DAY };

const PLANS: Record<string, PaymentPlan> = {
  'Goes through': {},
  'Is declined': { authorise: ['decline'] },
  'Times out': { authorise: ['timeout_before'] },
  'Is held, then times out': { authorise: ['timeout_after'] },
  'Cannot be captured': { capture: ['decline', 'decline', 'decline', 'decline'] },
};

function nameOf({ authorise, capture }: PaymentPlan): string | undefined {
  return Object.entries(PLANS).find(
    ([, plan]) => plan.authorise?.[0] === authorise?.[0] && plan.capture?.[0] === capture?.[0],
  )?.[0];
}

export function ServerControls({ controls }: { controls: Controls }): ReactElement {
  const now = useNow(SECOND / 4);
  const [offsetMs, setOffsetMs] = useState(0);
  const [plan, setPlan] = useState<PaymentPlan>({});
  useEffect(() => controls.onClock(setOffsetMs), [controls]);
  useEffect(() => controls.onPaymentPlan(setPlan), [controls]);

  return (
    <fieldset>
      <legend>The server</legend>
      <p>Clock: {formats.en.dateTime(now)}</p>
      <p>
        {Object.entries(JUMPS).map(([label, ms]) => (
          <button key={label} onClick={() => controls.advanceClock(ms)}>
            {label}
          </button>
        ))}
      </p>
      {offsetMs !== 0 && <button onClick={controls.resetClock}>Return to real time</button>}
      <label>
        The next payment
        <select
          value={nameOf(plan)}
          onChange={({ target }) => controls.planPayments(PLANS[target.value] ?? {})}
        >
          {Object.keys(PLANS).map(name => (
            <option key={name}>{name}</option>
          ))}
        </select>
      </label>
    </fieldset>
  );
}
