import { parse } from "papaparse";
import { formatFor, offlineSpace, parcelOf } from "@/test/support/offlineSpace";
import { exportJournalCsv } from "../services/journalCsv";

const at = Date.parse("2026-07-24T21:50-04:00");

async function csvOf(events, habits?) {
    setTimeZone("America/New_York");
    const space = await offlineSpace(
        events.map((event, n) => parcelOf("events", { kind: "note", at: at + n, ...event })),
    );
    await exportJournalCsv(space, formatFor(habits));
    return space.services.files.shared[0].text;
}

test("text stays text", async () => {
    const formulas = ["=SUM(A1)", "+1", "-1", "@home", "=1\n+2"];
    const { data } = parse(
        await csvOf([...formulas, 'Zoë said "sit",\nand she did'].map((note) => ({ note, createdByName: "=Ana" }))),
        { header: true, skipEmptyLines: true },
    );
    expect(data.map((row) => row.Note)).toEqual([
        ...formulas.map((formula) => `'${formula}`),
        'Zoë said "sit",\nand she did',
    ]);
    expect(data[0]).toMatchObject({ Date: "2026-07-24", Time: "21:50", "Logged by": "'=Ana" });
});

test("Excel gets its byte-order mark, and semicolons where the comma is the decimal mark", async () => {
    expect(
        await csvOf([{ kind: "nap", endedAt: at + 45 * 60_000, note: "Körbchen" }], {
            language: "de",
            decimalComma: true,
        }),
    ).toBe(
        "\uFEFFDatum;Uhrzeit;Art;Details;Minuten;Eingetragen von;Notiz\r\n2026-07-24;21:50;Schlaf;;45;Ana;Körbchen\r\n",
    );
});
