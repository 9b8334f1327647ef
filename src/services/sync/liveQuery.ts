import type { Collection } from "@/src/model/documents";
import { Alarm, type Cancel, type Clock } from "@/src/services/Clock";
import { SECOND } from "@/src/utils/time";
import type { SpaceReader } from "./SpaceReader";
import type { SpaceSync } from "./SpaceSync";

/** Runs `read` now, and again whenever a collection that it looked at changes. */
export function liveQuery<T>(
    sync: SpaceSync,
    clock: Clock,
    read: (data: SpaceReader) => Promise<T>,
    onResult: (result: T) => void,
    onError: (error: unknown) => void,
): Cancel {
    const alarm = new Alarm(clock);
    const touched = new Set<Collection>();
    let state: "idle" | "waiting" | "reading" | "outdated" | "stopped" = "idle";

    function touch<C extends Collection>(collection: C): C {
        touched.add(collection);
        return collection;
    }

    function schedule(delay: number): void {
        state = "waiting";
        alarm.set(delay, run);
    }

    function run(): void {
        const startedAt = clock.now();
        state = "reading";
        read({
            find: (collection, query) => sync.find(touch(collection), query),
            get: (collection, id) => sync.get(touch(collection), id),
        }).then((result) => {
            if (state === "stopped") return;
            // Under a stream of changes, such as a restore, rest as long as the read took.
            if (state === "outdated") schedule(Math.min(clock.now() - startedAt, SECOND));
            else state = "idle";
            onResult(result);
        }, onError);
    }

    const stopWatching = sync.watch((collection) => {
        if (!touched.has(collection)) return;
        // On a timer, so that a tap's toast is drawn before the screen behind it is.
        if (state === "idle") schedule(0);
        else if (state === "reading") state = "outdated";
    });
    run();

    return () => {
        state = "stopped";
        alarm.clear();
        stopWatching();
    };
}
