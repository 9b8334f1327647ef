import type { Backend } from "./Backend";
import type { BillingService } from "./BillingService";
import type { Clock } from "./Clock";
import type { DeviceFiles } from "./DeviceFiles";
import type { MediaStore } from "./MediaStore";
import type { KeyValueStore } from "./storage/KeyValueStore";

/** What an entry point hands to the app. */
export interface Services {
    backend: Backend;
    storage: KeyValueStore;
    clock: Clock;
    randomBytes(count: number): Uint8Array;
    files: DeviceFiles;
    /** Without it the app cannot sell a plan. */
    billing?: BillingService;
    /** Without it photos stay on the phone that took them. */
    media?: MediaStore;
}
