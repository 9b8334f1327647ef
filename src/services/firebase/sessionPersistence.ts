import AsyncStorage from "@react-native-async-storage/async-storage";
import { browserLocalPersistence, getReactNativePersistence, type Persistence } from "firebase/auth";
import { Platform } from "react-native";

/** Each build of the SDK has only its own platform's persistence. */
export function sessionPersistence(): Persistence {
    return Platform.OS === "web" ? browserLocalPersistence : getReactNativePersistence(AsyncStorage);
}
