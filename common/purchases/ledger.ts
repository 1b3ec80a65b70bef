import { millisecondsInDay } from "date-fns/constants";
import * as z from "zod/mini";
import { nextStamp } from "../clips/changes";
import { parseJson } from "../system/json";
import type { PurchaseTrust } from "./billing";
import { proofSchema, verifyProof } from "./proof";

// Devices pass around a ledger with the latest word on each purchase: owned or refunded. Either
// word counts only with the store's proof of that very purchase.

/** Verifying is slow on a phone, and nobody buys Pro this often. */
const MAX_ENTRIES = 8;

const entrySchema = z.object({
  id: z.string(),
  purchasedAt: z.number(),
  proof: proofSchema,
  isRefunded: z.boolean(),
  stamp: z.number(),
});

export const ledgerSchema = z
  .array(entrySchema)
  .check(z.maxLength(MAX_ENTRIES));

const noteSchema = z.object({ version: z.literal(1), ledger: ledgerSchema });

type Entry = z.infer<typeof entrySchema>;
type Ledger = Entry[];

export const entryOf = (ledger: Ledger, id: string | null) =>
  ledger.find((entry) => entry.id === id);

const withEntry = (ledger: Ledger, entry: Entry) =>
  [entry, ...ledger.filter(({ id }) => id !== entry.id)]
    .sort((a, b) => b.purchasedAt - a.purchasedAt)
    .slice(0, MAX_ENTRIES);

/**
 * Enters what this device's own store says, after all that it has heard of that purchase. An owner
 * says so again each day, so that another device's empty answers do not end it.
 */
export const withStoreAnswer = (
  ledger: Ledger,
  answer: Omit<Entry, "stamp">,
  now: number,
) => {
  const known = entryOf(ledger, answer.id);
  const stamp = nextStamp(now, known?.stamp ?? 0);
  const isSaid =
    known?.isRefunded === answer.isRefunded &&
    (answer.isRefunded || stamp - known.stamp < millisecondsInDay);
  return isSaid ? ledger : withEntry(ledger, { ...answer, stamp });
};

export const withRefunds = (
  ledger: Ledger,
  isMeant: (entry: Entry) => boolean,
  now: number,
) =>
  ledger
    .filter(isMeant)
    .reduce(
      (all, entry) => withStoreAnswer(all, { ...entry, isRefunded: true }, now),
      ledger,
    );

const isNews = (heard: Entry, known: Entry | undefined) => {
  if (!known) return true;
  if (heard.stamp !== known.stamp) return heard.stamp > known.stamp;
  return heard.isRefunded && !known.isRefunded;
};

export const noteOf = (ledger: Ledger) =>
  JSON.stringify({ version: 1, ledger } satisfies z.infer<typeof noteSchema>);

export const withNotes = (
  ledger: Ledger,
  notes: string[],
  trust: PurchaseTrust,
) =>
  notes
    .flatMap((note) => parseJson(noteSchema, note)?.ledger ?? [])
    .reduce((merged, heard) => {
      if (!isNews(heard, entryOf(merged, heard.id))) return merged;
      const transaction = verifyProof(heard.proof, trust);
      if (transaction?.id !== heard.id) return merged;
      return withEntry(merged, { ...heard, ...transaction });
    }, ledger);
