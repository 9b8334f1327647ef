import { adminDb } from "@/dev/seed/admin";
import { plantMember } from "@/dev/seed/plant";
import { translatorFor } from "@/src/i18n/translator";
import { plantFamily } from "../../support/family";
import { cameraJpeg } from "./photos";
import type { Phone } from "./Phone";

interface Tour {
    phone: Phone;
    language: "en" | "de";
    /** Called on each screen, sheet and dialog once it has come to rest. */
    inspect(name: string): Promise<void>;
}

function guide({ phone, language, inspect }: Tour) {
    async function stop(name: string, waitFor?) {
        await waitFor?.first().waitFor();
        await phone.page.waitForTimeout(700);
        await inspect(name);
    }
    return { phone, stop, t: translatorFor(language).t };
}

/** Everything up to the first space. */
export async function tourAsNewcomer(tour: Tour) {
    const { phone, stop, t } = guide(tour);
    await stop("welcome", phone.button(t("account.signIn")));
    await phone.tap(t("family.join.title"));
    await stop("join");
    await phone.tap(t("common.back"), t("account.signIn"), t("account.signIn"));
    await stop("sign-in");
    await phone.tap(t("account.forgot"));
    await stop("forgot-password");
    await phone.tap(t("common.back"), t("common.back"), t("account.signUp"));
    await phone.fill({
        [t("account.name")]: "Noor",
        [t("account.email")]: `${crypto.randomUUID()}@pupfolk.test`,
        [t("account.password")]: "long enough",
    });
    await stop("sign-up");
    await phone.tap(t("account.signUp"));
    await stop("paywall", phone.page.getByRole("radio"));
    await phone.tap(t("plan.startTrial", { days: 7 }), "Confirm");
    await stop("create-space", phone.button(t("puppy.create")));
    await phone.tap(t("common.back"));
    await stop("start");
    await phone.tap(t("account.signOut"));
}

/** Every screen of a space, as its owner, ending with the loss of the space. The phone starts on Today. */
export async function tourAsOwner(tour: Tour, { spaceId, owner }) {
    const { phone, stop, t } = guide(tour);
    const [back, close] = [t("common.back"), t("common.close")];
    const logButton = (kind) => phone.button(new RegExp(`^${t("today.log", { kind: t(`kinds.${kind}`) })}`));

    await stop("today", phone.page.getByRole("checkbox"));
    await logButton("potty").click();
    await stop("toast");
    await logButton("nap").click({ delay: 1000 });
    await stop("late-log");
    await phone.tap(t("common.save"), t("today.addNote"));
    await phone.upload(t("photo.choose"), "nap.jpg", "image/jpeg", await cameraJpeg(800, 600));
    await stop("edit-event", phone.button(t("photo.remove")));
    await phone.tap(t("common.save"));
    await phone.id("companion").scrollIntoViewIfNeeded();
    await stop("companion");
    await phone.tap(t("care.title"));
    await stop("care-card");
    await phone.tap(back);

    await phone.tab(t("tabs.journal"));
    await stop("journal", phone.rows);
    await phone.rows.first().click();
    await stop("event");
    await phone.tap(t("photo.open"));
    await stop("photo");
    await phone.tap(close, t("common.delete"));
    await stop("confirmation");
    await phone.tap(t("common.cancel"), back, t("journal.find"));
    await phone.fill({ [t("journal.search")]: "squirrel" });
    await stop("search");

    await phone.tab(t("tabs.routine"));
    await stop("routine");
    await phone.id("routine-step").first().click();
    await stop("routine-step");
    await phone.tap(close);

    await phone.tab(t("tabs.health"));
    for (const type of ["weight", "medicine", "expense"]) {
        await phone.tab(t(`health.types.${type}.tab`));
        await stop(`health-${type}`);
        await phone.tap(t(`health.types.${type}.add`), t("common.save"));
        await stop(`add-${type}`);
        await phone.tap(close);
    }

    await phone.tab(t("tabs.more"));
    await stop("more");
    for (const key of [
        "puppy.title",
        "trends.title",
        "plan.title",
        "settings.title",
        "backup.title",
        "deletion.space",
        "deletion.account",
    ]) {
        await phone.tap(t(key));
        await stop(key.replace(".title", ""));
        await phone.tap(back);
    }
    await phone.tap(t("lessons.title"));
    await stop("lessons");
    await phone.tap(new RegExp(t("lessons.texts.firstNight.title")));
    await stop("lesson");
    await phone.tap(back, back, t("family.title"), t("family.invites.create"));
    await stop("invite", phone.id("invite-code"));
    await phone.tap(t("common.done"));
    await stop("members");

    await plantMember((await plantFamily()).spaceId, owner);
    await phone.restart();
    await phone.tap(new RegExp(t("family.switch")));
    await stop("families");
    await adminDb.doc(`spaces/${spaceId}/members/${owner.id}`).delete();
    await stop("space-ended", phone.button(t("common.continue")));
}
