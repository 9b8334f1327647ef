import { router } from "expo-router";
import { changeSettings } from "./store/settings";

/** A screen that was opened by a link has nothing behind it. */
export function goBack(): void {
    if (router.canGoBack()) router.back();
    else router.replace("/");
}

/** Leaves a step of joining or subscribing, so that the app does not lead there again. */
export function abandonErrand(): void {
    changeSettings({ errand: undefined });
    goBack();
}

export function finishErrand(): void {
    changeSettings({ errand: undefined });
    router.dismissTo("/today");
}
