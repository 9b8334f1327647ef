import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { endToAnnounce } from "@/src/services/session/AccountSession";
import { useAccountState } from "@/src/shared/providers/session";
import { useSettings } from "@/src/shared/store/settings";

/** Sends each person to where they belong. */
export default function GateScreen(): ReactNode {
    const state = useAccountState((account) => account);
    const errand = useSettings((settings) => settings.errand);

    if (!state) return <Redirect href="/welcome" />;
    if (endToAnnounce(state)) return <Redirect href="/space-ended" />;
    if (errand?.to === "join") return <Redirect href="/join" />;
    if (state.space) return <Redirect href="/today" />;
    return <Redirect href={errand ? "/paywall" : "/start"} />;
}
