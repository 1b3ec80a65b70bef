import { millisecondsInWeek } from "date-fns/constants";
import * as z from "zod/mini";
import type { DeviceNotes } from "../sync/context";
import type { Clock } from "../system/clock";
import type { Preferences } from "../system/ports";
import { loadStoredValue } from "../system/storedValue";
import { createQueue } from "../system/tasks";
import type { Billing, Ownership, Purchase, PurchaseTrust } from "./billing";
import {
  entryOf,
  ledgerSchema,
  noteOf,
  withNotes,
  withRefunds,
  withStoreAnswer,
} from "./ledger";
import { verifyProof } from "./proof";

const time = z._default(z.nullable(z.number()), null);

/** Its id in the ledger is null when no trust root vouches for it, and then it does not travel. */
const heldSchema = z.object({
  id: z.nullable(z.string()),
  purchasedAt: z.number(),
});

const entitlementSchema = z.object({
  pro: z._default(z.boolean(), false),
  productId: z._default(z.string(), ""),
  purchasedAt: time,
  lastVerified: time,
  isPending: z._default(z.boolean(), false),
  /** The last order was pending, and came to nothing. */
  isDeclined: z._default(z.boolean(), false),
  /** Since when this device's own store has shown no purchase. */
  emptySince: time,
  /** The purchase that it has refunded, whose proof may yet arrive from an earlier installation. */
  refundedId: z._default(z.nullable(z.string()), null),
  /** The purchase that this device's own store vouches for. */
  held: z._default(z.nullable(heldSchema), null),
  ledger: z._default(ledgerSchema, []),
});

type Evidence = Omit<
  z.infer<typeof entitlementSchema>,
  "pro" | "productId" | "purchasedAt" | "lastVerified"
>;

interface EntitlementContext {
  preferences: Preferences;
  clock: Clock;
  purchaseTrust: PurchaseTrust;
}

export type Entitlement = Awaited<ReturnType<typeof loadEntitlement>>;

/** Whether the user has Pro: by this device's own store, or by a proof from another device. */
export const loadEntitlement = async ({
  preferences,
  clock,
  purchaseTrust: trust,
}: EntitlementContext) => {
  const { update, ...store } = await loadStoredValue(
    preferences,
    "entitlement",
    entitlementSchema,
  );
  const inTurn = createQueue();

  const revise = (change: (evidence: Evidence) => Partial<Evidence> | null) =>
    inTurn(async () => {
      const changed = change(store.getState());
      if (!changed) return;

      const { held, ledger } = { ...store.getState(), ...changed };
      const purchase = held ?? ledger.find(({ isRefunded }) => !isRefunded);
      await update({
        ...changed,
        pro: purchase !== undefined,
        productId: trust.productId,
        purchasedAt: purchase?.purchasedAt ?? null,
        lastVerified: clock.now(),
      });
    });

  const gain = ({ held, ledger }: Evidence, purchase: Purchase) => {
    const { proof, purchasedAt } = purchase;
    const knownId = held?.purchasedAt === purchasedAt ? held.id : null;
    const id = knownId ?? verifyProof(proof, trust)?.id ?? null;
    if (id === null) return { held: { id, purchasedAt } };

    const answer = { id, purchasedAt, proof, isRefunded: false };
    return {
      held: { id, purchasedAt },
      ledger: withStoreAnswer(ledger, answer, clock.now()),
    };
  };

  const refund = ({ ledger }: Evidence, refundedId: string) => ({
    held: null,
    refundedId,
    ledger: withRefunds(ledger, ({ id }) => id === refundedId, clock.now()),
  });

  /** A store takes back only its own kind of purchase, and only after a week in which no device saw it. */
  const doubt = (
    { held, ledger, emptySince }: Evidence,
    own: Billing["store"],
  ) => {
    const now = clock.now();
    const since = Math.min(emptySince ?? now, now);
    const hasLasted = (seenAt: number) =>
      now - Math.max(since, seenAt) >= millisecondsInWeek;
    return {
      emptySince: since,
      held: hasLasted(since) ? null : held,
      ledger: withRefunds(
        ledger,
        ({ proof, stamp }) => proof.store === own && hasLasted(stamp),
        now,
      ),
    };
  };

  /** A program without a store can hold a purchase only from a test build that ran on the same data. */
  const disown = ({ held, ledger }: Evidence) => ({
    held: null,
    ledger: ledger.filter(({ id }) => id !== held?.id),
  });

  const deviceNotes: DeviceNotes = {
    own: () => {
      const { ledger } = store.getState();
      return ledger.length > 0 ? noteOf(ledger) : null;
    },
    receive: (others) =>
      revise(({ ledger: known, refundedId }) => {
        const heard = withNotes(known, others, trust);
        if (heard === known) return null;

        const staleId = entryOf(known, refundedId) ? null : refundedId;
        return {
          ledger: withRefunds(heard, ({ id }) => id === staleId, clock.now()),
        };
      }),
  };

  return {
    ...store,
    deviceNotes,
    /** Takes an answer from this device's own store. A desktop has none. */
    record: (answer: Ownership, own?: Billing["store"]) =>
      revise((evidence) => ({
        isPending: answer.status === "pending",
        isDeclined:
          (evidence.isPending || evidence.isDeclined) &&
          (answer.status === "none" || answer.status === "refunded"),
        emptySince: null,
        refundedId: null,
        ...(answer.status === "owned" && gain(evidence, answer.purchase)),
        ...(answer.status === "refunded" && refund(evidence, answer.id)),
        ...(answer.status === "none" &&
          (own ? doubt(evidence, own) : disown(evidence))),
      })),
  };
};
