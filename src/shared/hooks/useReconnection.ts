import { addNetworkStateListener } from "expo-network";
import { useEffect } from "react";
import { AppState } from "react-native";
import type { Connection } from "@/src/services/session/Connection";

/** Tells the connection what the phone knows about its network and about the app being in front. */
export function useReconnection(connection: Connection | undefined): void {
    useEffect(() => {
        if (!connection) return;
        let network: string | undefined;
        let inBackground = false;

        const subscriptions = [
            addNetworkStateListener(({ isConnected, type }) => {
                const before = network;
                network = isConnected ? String(type) : "none";
                if (!isConnected) connection.lose();
                // A phone reports its network on subscribing, and Android again at every change of signal strength.
                else if (before !== undefined && before !== network && !inBackground) connection.wake();
            }),
            AppState.addEventListener("change", (state) => {
                // iOS is "inactive" under a system sheet, with its connections intact.
                if (state === "inactive") return;
                if (state === "background") connection.pause();
                else if (inBackground) connection.wake();
                inBackground = state === "background";
            }),
        ];
        return () => subscriptions.forEach((subscription) => subscription.remove());
    }, [connection]);
}
