import * as z from "zod/mini";
import type { DeviceNotes } from "../sync/context";
import type { Clock } from "../system/clock";
import type { Preferences } from "../system/ports";
import { loadStoredValue } from "../system/storedValue";
import { createQueue } from "../system/tasks";
import type { Ownership, Purchase, PurchaseTrust } from "./billing";
import {
  entryOf,
  ledgerSchema,
  noteOf,
  withNotes,
  withStoreWord,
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
  /** The purchase that this device's own store vouches for. */
  held: z._default(z.nullable(heldSchema), null),
  ledger: z._default(ledgerSchema, []),
});

type Grounds = Pick<
  z.infer<typeof entitlementSchema>,
  "held" | "ledger" | "isPending"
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

  const revise = (change: (grounds: Grounds) => Partial<Grounds> | null) =>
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

  const gain = ({ held, ledger }: Grounds, purchase: Purchase) => {
    const { proof, purchasedAt } = purchase;
    const knownId = held?.purchasedAt === purchasedAt ? held.id : null;
    const id = knownId ?? verifyProof(proof, trust)?.id ?? null;
    if (id === null) return { held: { id, purchasedAt } };

    const word = { id, purchasedAt, proof, isRefunded: false };
    return {
      held: { id, purchasedAt },
      ledger: withStoreWord(ledger, word, clock.now()),
    };
  };

  /** A store knows nothing of other stores and accounts, so it takes back only what it gave. */
  const lose = ({ held, ledger }: Grounds) => {
    const entry = held && entryOf(ledger, held.id);
    if (!entry) return { held: null };

    const word = { ...entry, isRefunded: true };
    return { held: null, ledger: withStoreWord(ledger, word, clock.now()) };
  };

  const notes: DeviceNotes = {
    own: () => {
      const { ledger } = store.getState();
      return ledger.length > 0 ? noteOf(ledger) : null;
    },
    receive: (others) =>
      revise(({ ledger: known }) => {
        const ledger = withNotes(known, others, trust);
        return ledger === known ? null : { ledger };
      }),
  };

  return {
    ...store,
    notes,
    /** Takes a clear answer from this device's own store. */
    record: (ownership: Ownership) =>
      revise((grounds) => ({
        isPending: ownership.status === "pending",
        ...(ownership.status === "owned" && gain(grounds, ownership.purchase)),
        ...(ownership.status === "none" && lose(grounds)),
      })),
  };
};
