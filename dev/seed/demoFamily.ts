import { spaceRef } from "@/functions/src/store";
import type { Doc } from "@/src/model/documents";
import type { Puppy, RecordContent } from "@/src/model/entities";
import type { Account } from "@/src/model/family";
import type { Parcel } from "@/src/services/sync/Transport";
import { DAY, dayOf, instantOf, shiftDay } from "@/src/utils/time";
import { adminDb } from "./admin";
import { inventHistory, newDoc } from "./history";
import { plantAccount, plantDocuments, plantMember, plantSpace } from "./plant";

export const DEMO_LOGINS = { owner: "maya@pupfolk.test", partner: "jonas@pupfolk.test", walker: "priya@pupfolk.test" };

function demoPuppy(ago: (days: number) => string): Puppy {
    return {
        name: "Biscuit",
        sex: "female",
        breed: "Golden Retriever",
        birthDate: ago(80),
        homeDate: ago(21),
        microchip: "999000012345678",
        vetPhone: "+1 202 555 0143",
        careNotes:
            "Three meals, one level scoop each, from the green tin.\nOut to the garden after every nap and meal.\nNo stairs yet, and no sofa unless invited.",
    };
}

function demoRecords(ago: (days: number) => string): RecordContent[] {
    return [
        { type: "weight", date: ago(21), kg: 4.6 },
        { type: "weight", date: ago(18), kg: 4.95 },
        { type: "weight", date: ago(13), kg: 5.7 },
        { type: "weight", date: ago(7), kg: 6.4 },
        { type: "weight", date: ago(1), kg: 7.35 },
        { type: "vaccination", name: "DHPP", givenOn: ago(39), nextDue: ago(18) },
        { type: "vaccination", name: "DHPP", givenOn: ago(18), nextDue: ago(-6) },
        { type: "medicine", name: "Wormer", dose: "1 tablet", at: instantOf(ago(15), "08:10"), nextDue: ago(1) },
        {
            type: "vetVisit",
            date: ago(18),
            reason: "First check-up",
            notes: "All well. Come back for the next vaccination.",
        },
        {
            type: "note",
            date: ago(9),
            text: "Soft stool in the morning after a new treat. Normal again by the evening.",
        },
        { type: "expense", date: ago(22), category: "supplies", amount: 142.8, currency: "USD" },
        { type: "expense", date: ago(18), category: "vet", amount: 95, currency: "USD" },
        { type: "expense", date: ago(5), category: "training", amount: 120, currency: "USD" },
        { type: "expense", date: ago(2), category: "food", amount: 54.99, currency: "USD" },
    ];
}

/** An owner, two members and three weeks of a made-up puppy's life. Without `emails`, the logins are random. */
export async function plantDemoFamily(
    until: number,
    emails: Partial<typeof DEMO_LOGINS> = {},
): Promise<{ spaceId: string; owner: Account; partner: Account; walker: Account }> {
    const ago = (days: number): string => shiftDay(dayOf(until), -days);
    const owner = await plantAccount("Maya", emails.owner);
    const partner = await plantAccount("Jonas", emails.partner);
    const walker = await plantAccount("Priya", emails.walker);
    const spaceId = await plantSpace(owner, demoPuppy(ago));
    await plantMember(spaceId, partner);
    await plantMember(spaceId, walker);

    const items = await spaceRef(adminDb, spaceId).collection("routineItems").get();
    const routine = items.docs.map((item) => ({ ...item.data(), id: item.id }) as Doc<"routineItems">);
    const records = demoRecords(ago).map((content): Parcel => ({
        collection: "healthRecords",
        doc: newDoc<"healthRecords">(owner, until - DAY, { ...content, createdByName: owner.displayName }),
    }));
    await plantDocuments(spaceId, [
        ...inventHistory({ people: [owner, partner, walker], routine, days: 21, until, seed: 7 }),
        ...records,
    ]);
    return { spaceId, owner, partner, walker };
}
