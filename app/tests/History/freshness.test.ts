import {
  keepClipsFresh,
  LISTS_KEY,
} from "@jackdaw/app/src/common/clips/freshness";
import { createSignal } from "@jackdaw/common/system/signal";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { setImmediate as settle } from "node:timers/promises";

/** A screen's query whose every read waits for the test to answer it. */
const watch = () => {
  const client = new QueryClient();
  const changed = createSignal();
  const synced = createSignal();
  const reads = [];
  keepClipsFresh(client, {
    onChange: changed.subscribe,
    onTierChange: createSignal().subscribe,
    onSyncState: synced.subscribe,
  });
  const observer = new QueryObserver(client, {
    queryKey: LISTS_KEY,
    queryFn: () => new Promise((answer) => reads.push(answer)),
  });
  observer.subscribe(() => undefined);
  return {
    change: changed.emit,
    sync: synced.emit,
    reads,
    shown: () => observer.getCurrentResult().data,
  };
};

test("changes during a read let it finish, and cost one more read", async () => {
  const { change, reads, shown } = watch();
  for (let count = 0; count < 100; count++) change();
  await settle();

  reads[0]("before");
  await settle();
  expect(shown()).toBe("before");

  reads[1]("after");
  await settle();
  expect([shown(), reads.length]).toEqual(["after", 2]);
});

test("a change during that second read is not missed either", async () => {
  const { change, reads, shown } = watch();
  for (const [turn, answer] of ["first", "second", "third"].entries()) {
    if (turn < 2) change();
    reads[turn](answer);
    await settle();
  }
  expect(shown()).toBe("third");
});

test("a clip that reaches the cloud redraws only a list that shows it", async () => {
  const { sync, reads } = watch();
  reads[0]({ pages: [{ clips: [{ id: "shown" }] }] });
  sync(["far down"]);
  await settle();
  expect(reads).toHaveLength(1);

  sync(["far down", "shown"]);
  await settle();
  expect(reads).toHaveLength(2);
});
