import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { systemClock } from "@/src/services/Clock";
import type { Services } from "@/src/services/Services";
import { phoneFiles } from "./phoneFiles";

export const phoneServices: Omit<Services, "backend"> = {
    storage: AsyncStorage,
    clock: systemClock,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    files: phoneFiles,
};
