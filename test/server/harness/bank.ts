import type { PaymentAction, PaymentCall, PaymentOutcome } from '../../../dev/functions/documents';
import { paymentStandIn } from '../../../dev/functions/paymentStandIn';
import type { PaymentService } from '../../../functions/core/paymentService';

/** `crash`: the vendor does the work and the function dies. A function runs before an approval. */
export type PlannedOutcome = PaymentOutcome | 'crash' | (() => Promise<unknown>);

export interface BankHold {
  holdId: string;
  userId: string;
  providerId: string;
  amountOre: number;
  capturedOre: number;
  /** `ended twice` is always a fault. */
  state: 'open' | 'captured' | 'released' | 'ended twice';
}

/** The card vendor's side, in memory. */
export class Bank {
  readonly calls = new Map<string, PaymentCall>();
  /** Decides each call that has no planned outcome. */
  usually: (action: PaymentAction) => PlannedOutcome = () => 'approve';
  private readonly planned: Partial<Record<PaymentAction, PlannedOutcome[]>> = {};

  plan(action: PaymentAction, ...outcomes: PlannedOutcome[]): void {
    this.planned[action] = outcomes;
  }

  holds(): BankHold[] {
    const holds = new Map<string, BankHold>();
    for (const call of this.calls.values()) {
      const { action, holdId, userId = '', providerId = '', amountOre = 0 } = call;
      if (!call.approved || !holdId) continue;
      const hold = holds.get(holdId);
      if (!hold) {
        holds.set(holdId, { holdId, userId, providerId, amountOre, capturedOre: 0, state: 'open' });
        continue;
      }
      hold.capturedOre += amountOre;
      if (hold.state !== 'open') hold.state = 'ended twice';
      else hold.state = action === 'capture' ? 'captured' : 'released';
    }
    return [...holds.values()];
  }

  states(): BankHold['state'][] {
    return this.holds().map(hold => hold.state);
  }

  capturedOre(): number {
    return this.holds().reduce((sum, hold) => sum + hold.capturedOre, 0);
  }

  /** The vendor as one run of a function sees it. */
  service(die: () => Promise<never>): PaymentService {
    let dying = false;
    return paymentStandIn({
      nextOutcome: async action => {
        const outcome = this.planned[action]?.shift() ?? this.usually(action);
        if (typeof outcome === 'function') await outcome();
        else if (outcome === 'crash') dying = true;
        else return outcome;
        return 'approve';
      },
      record: async call => {
        const first = this.calls.get(call.key) ?? call;
        this.calls.set(call.key, first);
        return dying ? die() : first;
      },
      callsOf: async userId => [...this.calls.values()].filter(call => call.userId === userId),
    });
  }
}
