import { notePhotosForRemoval } from "@/src/services/photos/spacePhotos";
import type { AccountSession } from "@/src/services/session/AccountSession";
import type { SessionKeeper } from "@/src/services/session/SessionKeeper";
import type { SpaceSession } from "@/src/services/session/SpaceSession";

async function notePhotos(space: SpaceSession): Promise<void> {
    if (space.services.media) await space.readWhole((data) => notePhotosForRemoval(space.services, space, data));
}

export async function deleteSpace(session: AccountSession, space: SpaceSession, password: string): Promise<void> {
    const { backend } = session.services;
    const { spaceId } = space;
    await backend.accounts.confirmPassword(password);
    await notePhotos(space);
    await session.depart([spaceId], () => backend.call("deleteSpace", { spaceId }));
}

export async function deleteAccount(keeper: SessionKeeper, session: AccountSession, password: string): Promise<void> {
    const { backend } = session.services;
    await backend.accounts.confirmPassword(password);
    const { spaces } = session.state.getState();
    for (const space of spaces) if (space.me.role === "owner") await notePhotos(space);
    await session.depart(
        spaces.map(({ spaceId }) => spaceId),
        () => backend.call("deleteAccount", {}),
    );
    await keeper.deleteUser(session);
}
