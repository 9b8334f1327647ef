import type { SessionKeeper } from "@/src/services/session/SessionKeeper";
import { changeSettings, useSettings } from "@/src/shared/store/settings";

/** A new account leads to the Paywall, unless its holder has come to join. */
export function signUp(keeper: SessionKeeper, displayName: string, email: string, password: string): Promise<void> {
    changeSettings({ errand: useSettings.getState().errand ?? { to: "subscribe" } });
    return keeper.signUp(displayName, email, password);
}

export function signIn(keeper: SessionKeeper, email: string, password: string): Promise<void> {
    if (useSettings.getState().errand?.to === "subscribe") changeSettings({ errand: undefined });
    return keeper.services.backend.accounts.signIn(email, password);
}
