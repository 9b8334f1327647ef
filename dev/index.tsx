import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { preventAutoHideAsync } from "expo-splash-screen";
import { Platform } from "react-native";
import { AppRoot } from "@/src/AppRoot";
import { firebaseBackend } from "@/src/services/firebase/firebaseBackend";
import { sessionPersistence } from "@/src/services/firebase/sessionPersistence";
import { signedInUser } from "@/src/services/firebase/firebaseAccounts";
import { phoneServices } from "@/src/services/phone/phoneServices";
import type { Services } from "@/src/services/Services";
import { PORTS } from "./addresses";
import { localBilling } from "./billing/localBilling";
import { StoreOverlay, askShopper } from "./billing/StoreOverlay";
import { browserFiles } from "./browserFiles";
import { emulatorClients } from "./emulatorClients";
import { folderMediaStore } from "./media/folderMediaStore";
import { phoneMediaStore } from "./media/phoneMediaStore";

const inBrowser = Platform.OS === "web";
// The emulators run on the machine that served this bundle.
const host = inBrowser ? location.hostname : new URL(`http://${Constants.expoConfig?.hostUri ?? "localhost"}`).hostname;
const clients = emulatorClients({ host, persistence: sessionPersistence() });

const services: Services = {
    ...phoneServices,
    backend: firebaseBackend(clients),
    billing: localBilling({
        storage: phoneServices.storage,
        shopper: async () => (await signedInUser(clients.auth)).uid,
        ask: askShopper,
    }),
    ...(inBrowser
        ? { files: browserFiles, media: folderMediaStore(`http://127.0.0.1:${PORTS.media}`) }
        : { media: phoneMediaStore }),
};

void preventAutoHideAsync();
registerRootComponent(() => (
    <>
        <AppRoot services={services} />
        <StoreOverlay />
    </>
));
