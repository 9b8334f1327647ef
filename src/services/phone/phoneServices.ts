import AsyncStorage from "@react-native-async-storage/async-storage";
import { getRandomValues } from "expo-crypto";
import { Platform } from "react-native";
import { systemClock } from "@/src/services/Clock";
import type { Services } from "@/src/services/Services";
import { createIosStorage } from "./createIosStorage";
import { phoneFiles } from "./phoneFiles";

export const phoneServices: Omit<Services, "backend"> = {
    storage: Platform.OS === "ios" ? createIosStorage(AsyncStorage) : AsyncStorage,
    clock: systemClock,
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    files: phoneFiles,
};
