import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import type { Entry } from "@/src/model/documents";
import { KindTile } from "@/src/shared/atoms/KindTile";
import { Text } from "@/src/shared/atoms/Text";
import { CardSlice, type SlicePlace } from "@/src/shared/components/CardSlice";
import { ListRow } from "@/src/shared/components/ListRow";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { Photo } from "@/src/shared/photos/Photo";
import { usePhotoUri } from "@/src/shared/photos/usePhotoUri";
import { dotted } from "@/src/utils/text";
import { EventMarks } from "./EventMarks";

interface JournalRowProps extends SlicePlace {
    event: Entry<"events">;
}

export function JournalRow({ event, ...place }: JournalRowProps): ReactNode {
    const format = useFormat();
    const uri = usePhotoUri(event.photoKey);

    return (
        <CardSlice {...place}>
            <ListRow
                testID="journal-row"
                lead={<KindTile kind={event.kind} />}
                title={format.t(`kinds.${event.kind}`)}
                badge={<EventMarks event={event} />}
                detail={dotted(format.time(event.at), event.createdByName)}
                trail={event.photoKey !== undefined && <Photo uri={uri} style={styles.thumbnail} />}
                onPress={() => router.push(`/event/${event.id}`)}
            >
                {event.note !== undefined && (
                    <Text type="small" numberOfLines={3}>
                        {event.note}
                    </Text>
                )}
            </ListRow>
        </CardSlice>
    );
}

const styles = StyleSheet.create({ thumbnail: { width: 56, height: 56 } });
