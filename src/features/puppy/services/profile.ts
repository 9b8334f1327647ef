import type { CallableInput } from "@/src/model/callables";
import { fieldsOf, type Entry } from "@/src/model/documents";
import type { Puppy } from "@/src/model/entities";
import { Failure } from "@/src/model/Failure";
import type { AccountSession } from "@/src/services/session/AccountSession";
import type { PhotoEdit, SpaceSession } from "@/src/services/session/SpaceSession";
import { put } from "@/src/services/sync/changes";
import type { SpaceReader } from "@/src/services/sync/SpaceReader";

export async function readPuppy(data: SpaceReader): Promise<Entry<"puppies"> | undefined> {
    return (await data.find("puppies"))[0];
}

export function editPuppy(space: SpaceSession, id: string, edits: Partial<Puppy>, photo: PhotoEdit): Promise<void> {
    return space.writeWithPhoto({ collection: "puppies", id }, photo, async (data, photoField) => {
        const puppy = await data.get("puppies", id);
        if (!puppy) throw new Failure("gone");
        return [put("puppies", id, { ...fieldsOf<"puppies">(puppy), ...edits, ...photoField })];
    });
}

export async function createSpace(
    session: AccountSession,
    input: Omit<CallableInput<"createSpace">, "displayName">,
    photo: PhotoEdit,
): Promise<void> {
    const { displayName } = session.account;
    const { spaceId } = await session.services.backend.call("createSpace", { ...input, displayName });
    const space = await session.show(spaceId);
    // A photo's key names its space, so the photo can only follow once there is one.
    const puppy = photo && (await space.readWhole(readPuppy));
    if (puppy) await editPuppy(space, puppy.id, {}, photo);
}
