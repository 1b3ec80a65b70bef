import type { Match } from "@jackdaw/common/clips/query";
import { catalogFile } from "@jackdaw/common/handoff/searchFile";
import { isLongText, type SharedClip } from "@jackdaw/common/handoff/snapshot";
import { searchable } from "@jackdaw/common/search/fold";
import {
  compareExact,
  exactResult,
  type Result,
} from "@jackdaw/common/search/results";
import { isBlank, searchFor, type Search } from "@jackdaw/common/search/search";
import type { InboxHost } from "../clips/guardedHost";
import { createPace, type Pace } from "./pace";
import { createScan } from "./scan";
import {
  entryOf,
  openSources,
  type Entry,
  type Hit,
  type SearchScope,
  type Sources,
} from "./sources";

/** Results at first. Scrolling to their end asks for twice as many. */
const FIRST_LIMIT = 24;
/** Results that are still coming in are redrawn no more often. */
const REDRAW_MS = 120;
/** In characters. Judging more of the last results again would delay the first new ones. */
const CARRIED_LENGTH = 5_000;

export interface Found {
  /** Best first. */
  clips: SharedClip[];
  /** The clips after so many are close matches. */
  exactCount: number;
  /** Why each clip was found, and in what text, by its hash. */
  matches: Map<string, Match & Hit>;
  /** False while older clips or long texts are still being read. */
  isComplete: boolean;
  /** The app has yet to publish some of the history. */
  isPartial: boolean;
}

const foundOf = (results: Result<Entry>[]) => {
  const matches = results.flatMap(({ item: { hit }, ...match }) =>
    hit ? { ...match, ...hit } : [],
  );
  return {
    clips: matches.map(({ clip }) => clip),
    exactCount: matches.filter(({ isClose }) => !isClose).length,
    matches: new Map(matches.map((match) => [match.clip.hash, match])),
  };
};

/** Those of these clips that match by the text at hand, and that a scan would be slow to reach. */
const carryOver = (entries: Entry[], search: Search) => {
  let room = CARRIED_LENGTH;
  return entries.flatMap((entry) => {
    const { hit, load } = entry;
    const isSlow = load !== undefined || (hit && isLongText(hit.clip));
    if (!hit || !isSlow || (room -= hit.text.length) < 0) return [];
    return (
      exactResult(search, entry, searchable(hit.clip.name, hit.text)) ?? []
    );
  });
};

/** A result once the clips have changed, so that a pin or a delete does not wait for the scan. */
const revised = (
  result: Result<Entry>,
  { clips, deletedHashes }: SearchScope,
) => {
  const { clip: was, text } = result.item.hit ?? {};
  const clip = clips.find(({ hash }) => hash === was?.hash);
  if (clip) return { ...result, item: entryOf(clip, text) };
  return was && result.item.load && !deletedHashes.includes(was.hash)
    ? result
    : [];
};

/** Answers at once from the clips in memory, and again as the rest of the history is read. */
export const createTraySearch = (
  host: InboxHost,
  show: (found: Found | null) => void,
) => {
  const { archive, faults } = host;
  let scope: SearchScope = { clips: [], deletedHashes: [] };
  let sources: Sources | undefined;
  let catalog: string | null | undefined;
  let search: Search | null = null;
  let limit = FIRST_LIMIT;
  let running: Pace | undefined;
  let shown: Result<Entry>[] = [];

  /** `expected` stands in until the scan has got there, so that no result blinks. */
  const run = async (
    asked: Search,
    from: Sources,
    expected: Result<Entry>[],
  ) => {
    let drawnAt: number | undefined;
    const hits = new Map(expected.map(({ item }) => [item.key, item.hit]));

    const resultsSoFar = () => {
      const all = [...expected, ...scan.results()];
      const results = [...new Map(all.map((it) => [it.item.key, it])).values()];
      const exact = results.filter(({ isClose }) => !isClose);
      const close = results.filter(({ isClose }) => isClose);
      return [...exact.sort(compareExact).slice(0, limit), ...close];
    };

    const draw = (isComplete = false) => {
      if (running !== pace) return;
      [shown, drawnAt] = [resultsSoFar(), Date.now()];
      show({ ...foundOf(shown), isComplete, isPartial: scan.isPartial() });
    };

    const loadAndDraw = async (isComplete?: boolean) => {
      for (const { item } of resultsSoFar()) {
        item.hit ??= hits.get(item.key);
        if (item.hit || !item.load) continue;
        item.hit = await faults.watch("tray.read", item.load());
        await pace.rest();
      }
      draw(isComplete);
    };

    const pace = createPace(() => {
      if (drawnAt === undefined && resultsSoFar().length > 0) draw();
    });
    const onProgress = async () => {
      await pace.rest();
      if (Date.now() - (drawnAt ?? 0) >= REDRAW_MS) await loadAndDraw();
    };
    const context = { sources: from, pace, faults, onProgress };
    const scan = createScan(context, asked, limit);

    running = pace;
    await scan.run();
    expected.length = 0;
    await loadAndDraw(true);
  };

  const start = (
    expected: (from: Sources, asked: Search) => Result<Entry>[],
  ) => {
    running?.stop();
    running = undefined;
    if (!search) return;
    sources ??= openSources(host, scope);
    const scanning = run(search, sources, expected(sources, search));
    void faults.watch("tray.read", scanning);
  };

  return {
    /** Null ends the search, and frees all that it kept. */
    search: (query: string | null) => {
      search = query === null || isBlank(query) ? null : searchFor(query);
      limit = FIRST_LIMIT;
      start(({ unread }, asked) =>
        carryOver([...shown.map(({ item }) => item), ...unread], asked),
      );
      if (search) return;

      if (query === null) sources = undefined;
      shown = [];
      show(null);
    },
    findMore: () => {
      if (shown.length < limit) return;
      limit *= 2;
      start(() => [...shown]);
    },
    setScope: (latest: SearchScope) => {
      [scope, sources] = [latest, undefined];
      start(() => shown.flatMap((result) => revised(result, latest)));
    },
    /** The app writes the search files after the snapshot, and takes a while over the first ones. */
    followArchive: async () => {
      if (!search || !scope.readRest) return;
      const reading = archive.read(catalogFile.name);
      const latest = await faults.watch("tray.read", reading);
      if (latest === catalog) return;
      [catalog, sources] = [latest, undefined];
      start(() => [...shown]);
    },
  };
};
