import { extractText } from "unpdf";
import { DAY } from "@/src/utils/time";
import { plantFamily } from "../support/family";
import { expect, test } from "./support/test";

const time = Date.parse("2026-07-24T12:00Z");

async function add(phone, button: string, values: Record<string, string>) {
    await phone.tap(button);
    await phone.fill(values);
    await phone.tap("Save");
    await expect(phone.page.getByRole("dialog")).toBeHidden();
}

test("three weights make three points on a true date axis", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.member);
    await phone.tab("Health");
    await add(phone, "Add weight", { Weight: "6.1 kg", Date: "2026-01-29" });
    await expect(phone.text("Add at least two weights")).toBeVisible();
    await add(phone, "Add weight", { Weight: "4,35", Date: "2026-01-01" });
    await add(phone, "Add weight", { Weight: " 4.9 ", Date: "2026-01-02" });

    await expect(phone.id("weight-point")).toHaveCount(3);
    const [first, second, last] = await phone
        .id("weight-point")
        .evaluateAll((points) => points.map((point) => Number(point.getAttribute("cx"))));
    expect(last).toBeGreaterThan(first);
    expect((second - first) / (last - first)).toBeCloseTo(1 / 28);
    await phone.id("weight-point").nth(1).click();
    await expect(phone.id("weight-reading")).toHaveText("2 Jan 2026 · 4.9 kg · +0.55 kg");
});

test("8 lb 6 oz is stored as 3.799 kg, and shown as it was typed", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.owner, { locale: "en-US" });
    await phone.tab("Health");
    await add(phone, "Add weight", { Weight: "8", Ounces: "6" });
    await expect.poll(() => family.live("healthRecords")).toMatchObject([{ kg: 3.799 }]);
    await phone.tap(/^8 lb 6 oz/);
    await expect(phone.field("Weight")).toHaveValue("8");
    await expect(phone.field("Ounces")).toHaveValue("6");
    await phone.tap("Close");
    await phone.menu("Settings");
    await phone.role("radio", "kg").click();
    await phone.page.goto("/health");
    await expect(phone.id("health-row")).toContainText("3.799 kg");
});

test("every type of record can be added, and the server accepts each", async ({ family, phoneOf }) => {
    const phone = await phoneOf(family.member, { time });
    await phone.tab("Health");
    await phone.tab("Vaccinations");
    await add(phone, "Add vaccination", { Name: "DHPP", "Given on": "2026-06-20", "Next due": "2026-07-18" });
    await expect(phone.text("Overdue")).toBeVisible();
    await add(phone, "Add vaccination", { Name: " dhpp", "Next due": "2026-08-20" });
    await expect(phone.text("Upcoming")).toBeVisible();
    await expect(phone.text("Overdue")).toBeHidden();

    await phone.tab("Medicine");
    await add(phone, "Add medicine", { Name: "Wormer", Dose: "1 tablet", Time: "08:10" });
    await phone.tap("Add medicine");
    await phone.fill({ Name: "wormer" });
    await expect(phone.text("Last given by Ben: Today, 08:10")).toBeVisible();
    await phone.tap("Close");
    await phone.answer("Discard");

    await phone.tab("Vet visits");
    await add(phone, "Add vet visit", { Reason: "Check-up" });
    await phone.tab("Notes");
    await add(phone, "Add note", { Note: "Scratching her left ear" });

    await phone.tab("Expenses");
    await add(phone, "Add expense", { Amount: "12,50", Currency: "gbp" });
    await add(phone, "Add expense", { Amount: "1,234.50" });
    await phone.tap("Add expense");
    await phone.fill({ Amount: "1,234", Currency: "EUR" });
    await phone.tap("Save");
    await expect(phone.text("could mean thousands or decimals")).toBeVisible();
    await phone.fill({ Amount: "20" });
    await phone.tap("Save");
    await expect(phone.id("month-total")).toContainText("Food €20.00 + £1,247.00");
    await expect.poll(() => family.live("healthRecords")).toHaveLength(8);
});

test("the owner may delete but not edit a member's record, and a member neither", async ({ family, phoneOf }) => {
    await family.add("healthRecords", [{ type: "weight", date: "2026-07-01", kg: 4 }], family.owner);
    await family.add("healthRecords", [{ type: "weight", date: "2026-07-08", kg: 5 }], family.member);
    const [owner, member] = [await phoneOf(family.owner), await phoneOf(family.member)];
    await member.tab("Health");
    await member.tap(/^4 kg/);
    await expect(member.page.getByRole("dialog").getByRole("button")).toHaveCount(1);

    await owner.tab("Health");
    await add(owner, /^4 kg/, { Weight: "4.2" });
    await owner.tap(/^5 kg/);
    await expect(owner.button("Delete")).toBeVisible();
    await expect(owner.button("Save")).toBeHidden();
    await owner.tap("Delete");
    await owner.answer("Delete");
    await expect.poll(() => family.live("healthRecords")).toMatchObject([{ kg: 4.2 }]);
});

for (const format of ["A4", "Letter"]) {
    test(`the vet report is made offline, and prints on ${format}`, async ({ phoneOf }) => {
        const name = `<b>Zoë & "Bo"</b> 🐶`;
        const family = await plantFamily({ name, breed: "Whippet", birthDate: "2026-03-01" });
        const weights = Array.from({ length: 45 }, (_, n) => ({
            type: "weight",
            date: new Date(time - n * 2 * DAY).toISOString().slice(0, 10),
            kg: (900 - n * 13) / 100,
        }));
        await family.add("healthRecords", [
            ...weights,
            { type: "vaccination", name: "Leptospirosis", givenOn: "2026-06-01", nextDue: "2027-06-01" },
            {
                type: "vetVisit",
                date: "2026-06-01",
                reason: "Limping",
                notes: "Rest for a week.\n<script>alert(1)</script>",
            },
            { type: "medicine", name: "Wormer", at: time - DAY },
            { type: "note", date: "2026-07-02", text: "Ate some grass" },
            { type: "expense", date: "2026-07-01", category: "vet", amount: 777.77, currency: "GBP" },
        ]);
        await family.add("events", [
            { kind: "potty", at: time - DAY, potty: ["accident"] },
            { kind: "potty", at: time - DAY },
            { kind: "walk", at: time - 14 * DAY },
        ]);
        const phone = await phoneOf(family.member, { time });
        await phone.tab("Health");
        await expect(phone.id("weight-point")).toHaveCount(45);
        await phone.setOffline(true);

        const [report] = await Promise.all([phone.page.waitForEvent("popup"), phone.tap("Vet report (PDF)")]);
        await expect(report.getByRole("heading", { level: 1 })).toHaveText(name);
        await expect(report).toHaveTitle("b-Zoë-Bo-b-Vet-report-2026-07-24");
        const { text: pages } = await extractText(
            new Uint8Array(await report.pdf({ format, path: test.info().outputPath("report.pdf") })),
        );
        const text = pages.join("\n");
        for (const part of [
            `<b>Zoë & "Bo"</b>`,
            "Whippet",
            "9 kg",
            "3.28 kg",
            "Leptospirosis",
            "<script>alert(1)</script>",
            "Wormer",
            "Ate some grass",
        ])
            expect(text).toContain(part);
        expect(text).toMatch(/23 Jul 2 0 0 0 0 0 1/);
        expect(text.match(/Jul 0 0 0 0 0 0 0/g)).toHaveLength(13);
        expect(text).not.toMatch(/777|may be missing/);
        const withWeights = pages.filter((page) => page.includes("+0.13 kg"));
        expect(withWeights.length).toBeGreaterThan(1);
        for (const page of withWeights) expect(page).toContain("Date Weight Change Age");
    });
}
