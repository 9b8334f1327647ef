import { Redirect, useLocalSearchParams } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import type { Entry } from "@/src/model/documents";
import { useSpace } from "@/src/shared/providers/session";
import { EventEditor } from "../components/EventEditor";
import { MissingEvent } from "../components/MissingEvent";
import { readEvent } from "../services/timeline";

export default function EditEventScreen(): ReactNode {
    const space = useSpace();
    const { id, fresh } = useLocalSearchParams<{ id: string; fresh?: string }>();
    const [event, setEvent] = useState<Entry<"events"> | null>();

    // Read once: whatever happens to the event meanwhile, the form keeps what was typed.
    useEffect(() => void readEvent(space.data, id).then(setEvent), [space, id]);

    if (!event) return <MissingEvent isGone={event === null} />;
    if (event.createdBy !== space.userId) return <Redirect href={`/event/${id}`} />;
    return <EventEditor event={event} justLogged={fresh !== undefined} />;
}
