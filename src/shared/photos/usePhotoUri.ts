import { useEffect, useState } from "react";
import { Alarm } from "@/src/services/Clock";
import { useAccountState, useKeeper } from "@/src/shared/providers/session";
import { MINUTE, SECOND } from "@/src/utils/time";

/** Where to load a photo from: this phone if it took it, otherwise the media store. Undefined while neither has it. */
export function usePhotoUri(key: string | undefined): string | undefined {
    const { files, media, clock } = useKeeper().services;
    const online = useAccountState((state) => state.online);
    const [found, setFound] = useState<{ key: string; uri: string }>();

    useEffect(() => {
        if (!key) return;
        const alarm = new Alarm(clock);
        let wanted = true;

        const look = async (delay: number): Promise<void> => {
            const uri = await files.photos
                .uriOf(key)
                .then((local) => local ?? media?.getUrl(key))
                .catch(() => undefined);
            if (!wanted) return;
            if (uri) setFound({ key, uri });
            // An entry reaches the others before its photo is uploaded, and nothing announces the upload.
            else if (media && online) alarm.set(delay, () => void look(Math.min(delay * 2, MINUTE)));
        };

        void look(SECOND);
        return () => {
            wanted = false;
            alarm.clear();
        };
    }, [key, online, files, media, clock]);

    return found?.key === key ? found?.uri : undefined;
}
