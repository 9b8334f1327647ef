import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { AppRoot } from "@/src/AppRoot";
import { openFirebase } from "@/src/services/firebase/clients";
import { firebaseBackend } from "@/src/services/firebase/firebaseBackend";
import { sessionPersistence } from "@/src/services/firebase/sessionPersistence";
import { readFirebaseSettings } from "@/src/services/firebase/settings";
import { phoneServices } from "@/src/services/phone/phoneServices";
import type { Services } from "@/src/services/Services";
import { MissingSettings } from "@/src/shared/components/MissingSettings";

const { options, missing } = readFirebaseSettings();

if (missing.length > 0) {
    registerRootComponent(() => <MissingSettings names={missing} />);
} else {
    // A store release adds its `billing` and `media` adapters here; see docs/releasing.md.
    const services: Services = {
        ...phoneServices,
        backend: firebaseBackend(openFirebase(options, sessionPersistence())),
    };
    void preventAutoHideAsync();
    registerRootComponent(() => <AppRoot services={services} />);
}
