import { createContext, use, useState, type Context } from "react";
import { useStore } from "zustand";
import type { AccountSession, AccountState } from "@/src/services/session/AccountSession";
import type { SessionKeeper } from "@/src/services/session/SessionKeeper";
import type { SpaceSession, SpaceState } from "@/src/services/session/SpaceSession";
import { useOptionalStore } from "@/src/shared/hooks/useOptionalStore";

export const KeeperContext: Context<SessionKeeper | undefined> = createContext<SessionKeeper | undefined>(undefined);
export const SpaceContext: Context<SpaceSession | undefined> = createContext<SpaceSession | undefined>(undefined);

function required<T>(value: T | undefined, what: string): T {
    if (!value) throw new Error(`This screen needs ${what}; check its guard in app/_layout.tsx`);
    return value;
}

export function useKeeper(): SessionKeeper {
    return required(use(KeeperContext), "the app's providers");
}

/** Undefined while nobody is signed in. */
export function useAccountState<T>(select: (state: AccountState) => T): T | undefined {
    return useOptionalStore(
        useStore(useKeeper().state, ({ session }) => session?.state),
        select,
    );
}

/** The session that this screen was opened in. It is still there for the screen's last render after signing out. */
export function useSession(): AccountSession {
    const keeper = useKeeper();
    const [session] = useState(() => required(keeper.state.getState().session, "a signed-in person"));
    return session;
}

export function useSpace(): SpaceSession {
    return required(use(SpaceContext), "a space");
}

export function useSpaceState<T>(select: (state: SpaceState) => T): T {
    return useStore(useSpace().state, select);
}

export function useIsOwner(): boolean {
    return useSpaceState(({ me }) => me.role === "owner");
}

export function usePlanEnded(): boolean {
    const space = useSpace();
    return useStore(space.state, () => space.planEnded);
}
