import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { liveQuery } from "@/src/services/sync/liveQuery";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";
import { useSpace } from "@/src/shared/providers/session";

/**
 * The result of a service's read function, kept current while the screen is in view. It is undefined until the
 * first result, and the last result stays while a new one is read. Arguments are compared as JSON.
 */
export function useLive<A extends unknown[], T>(
    read: (data: SpaceReader, ...args: A) => Promise<T>,
    ...args: A
): T | undefined {
    const space = useSpace();
    const isFocused = useIsFocused();
    const [outcome, setOutcome] = useState<{ result?: T; error?: unknown }>({});
    const readWithArgs = useEffectEvent((data: SpaceReader) => read(data, ...args));
    const argsKey = JSON.stringify(args);

    useEffect(() => {
        if (!isFocused) return;
        return liveQuery(
            space.data,
            space.services.clock,
            (data) => readWithArgs(data),
            (result) => setOutcome({ result }),
            (error) => setOutcome({ error }),
        );
    }, [space, isFocused, argsKey]);

    if (outcome.error) throw outcome.error;
    return outcome.result;
}
