import AsyncStorage from "@react-native-async-storage/async-storage";
import { renderRouter, screen } from "expo-router/testing-library";
import { Failure } from "@/src/model/Failure";
import { phoneServices } from "@/src/services/phone/phoneServices";
import { ACCOUNT_KEY, copyFolder, userFolder } from "@/src/services/storage/keys";
import { saveJson } from "@/src/services/storage/KeyValueStore";
import { AppProviders } from "@/src/shared/providers/AppProviders";
import { hideToast } from "@/src/shared/store/toast";
import { ANA, ANAS_MEMBERSHIP, starterParcels, storeAsSynced } from "../../support/offlineSpace";

export const NOW = new Date(2026, 6, 24, 17, 30).getTime();

const silent = () => () => {};
const unreachable = () => Promise.reject(new Failure("offline"));

/** Starts the real routes on a phone without signal, which is all that the Jest presets can be. */
export async function openApp(initialUrl: string, { parcels = [], signedIn = true } = {}) {
    hideToast();
    await AsyncStorage.clear();
    if (signedIn) {
        await storeAsSynced(AsyncStorage, [...starterParcels(), ...parcels]);
        await saveJson(AsyncStorage, ACCOUNT_KEY, ANA);
        await saveJson(AsyncStorage, `${userFolder(ANA.id)}/spaces`, { memberships: [ANAS_MEMBERSHIP], ended: [] });
        await saveJson(AsyncStorage, `${copyFolder(ANAS_MEMBERSHIP)}/details`, {
            members: [ANAS_MEMBERSHIP],
            entitlement: { status: "grace", plan: "monthly", expiresAt: NOW },
        });
    }

    const backend = {
        accounts: { watch: (onChange) => (signedIn || onChange(undefined), () => {}) },
        directory: { watchMemberships: silent, watchSpace: silent, watchInvites: silent },
        transport: () => ({ send: unreachable, serverTime: unreachable }),
        call: unreachable,
        probe: unreachable,
        reconnect: jest.fn(async () => {}),
    };
    const services = { ...phoneServices, backend };
    jest.useFakeTimers({ now: NOW });
    renderRouter("app", {
        initialUrl,
        wrapper: ({ children }) => <AppProviders services={services}>{children}</AppProviders>,
    });
    jest.setSystemTime(NOW);
    await screen.findAllByRole("button");
    return backend;
}
