import {
  CLIPS_KEY,
  keepClipsFresh,
} from "@jackdaw/app/src/common/clips/freshness";
import { createSignal } from "@jackdaw/common/system/signal";
import { QueryClient, QueryObserver } from "@tanstack/react-query";
import { setImmediate as settle } from "node:timers/promises";

/** A screen's query whose every read waits for the test to answer it. */
const watch = () => {
  const client = new QueryClient();
  const changed = createSignal();
  const reads = [];
  keepClipsFresh(client, [changed.subscribe]);
  const observer = new QueryObserver(client, {
    queryKey: [CLIPS_KEY],
    queryFn: () => new Promise((answer) => reads.push(answer)),
  });
  observer.subscribe(() => undefined);
  return {
    change: changed.emit,
    reads,
    shown: () => observer.getCurrentResult().data,
  };
};

test("a slow first answer from before a change is never shown", async () => {
  const { change, reads, shown } = watch();
  change();
  await settle();

  reads[1]("after");
  reads[0]("before");
  await settle();
  expect(shown()).toBe("after");
});

test("a burst of changes lets the running read finish, and costs one more", async () => {
  const { change, reads, shown } = watch();
  change();
  await settle();
  for (let count = 0; count < 100; count++) change();

  reads[1]("midway");
  await settle();
  expect(shown()).toBe("midway");
  reads[2]("final");
  await settle();
  expect([shown(), reads.length]).toEqual(["final", 3]);
});
