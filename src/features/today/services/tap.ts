import { readLatest } from "@/src/features/journal/services/latest";
import { logEvent } from "@/src/features/journal/services/logging";
import type { Entry } from "@/src/model/documents";
import type { EventKind, Instant } from "@/src/model/entities";
import type { SpaceSession } from "@/src/services/session/SpaceSession";
import { MINUTE } from "@/src/utils/time";

const BOUNCE = 700;
const RECENT = 10 * MINUTE;

export interface Logged {
    id: string;
    /** The same kind, logged within the last ten minutes. */
    echoOf?: Entry<"events">;
}

/** Makes the function behind the log buttons. It resolves to undefined for the second half of a double tap. */
export function tapLogger(space: SpaceSession): (kind: EventKind, at?: Instant) => Promise<Logged | undefined> {
    const bouncing = new Set<EventKind>();

    return async (kind, at = space.now()) => {
        if (bouncing.has(kind)) return undefined;
        bouncing.add(kind);
        space.services.clock.after(BOUNCE, () => bouncing.delete(kind));

        // A read sees the data as it was when the read began, so this finds the event before the new one.
        const [previous, id] = await Promise.all([
            readLatest(space.data, kind, space.now()),
            logEvent(space, kind, at),
        ]);
        return { id, echoOf: previous && space.now() - previous.at <= RECENT ? previous : undefined };
    };
}
