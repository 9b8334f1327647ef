import { BYTE_ORDER_MARK, unparse } from "papaparse";
import { readPuppy } from "@/src/features/puppy/services/profile";
import type { Format } from "@/src/i18n/format";
import type { CareEvent } from "@/src/model/entities";
import type { SpaceSession } from "@/src/services/session/SpaceSession";
import { chunk } from "@/src/utils/lists";
import { fileStem } from "@/src/utils/text";
import { MINUTE, dayOf, wallTimeOf } from "@/src/utils/time";

const ROWS_PER_PART = 1000;
/** The library's own pattern misses a formula that runs over several lines. */
const FORMULA = /^[=+\-@\t\r]/;

function* partsOf(events: CareEvent[], { t, decimalComma }: Format): Generator<string> {
    // Where the comma is the decimal mark, Excel splits at semicolons.
    const lines = (rows: unknown[][]): string =>
        `${unparse(rows, { delimiter: decimalComma ? ";" : ",", escapeFormulae: FORMULA })}\r\n`;
    const kinds = t("kinds", { returnObjects: true });
    const details = t("potty", { returnObjects: true });

    // Without the mark, Excel reads the file in the system's old code page.
    yield (
        BYTE_ORDER_MARK +
        lines([
            [
                t("common.date"),
                t("common.time"),
                t("event.kind"),
                t("event.details"),
                t("backup.minutes"),
                t("event.loggedBy"),
                t("event.note"),
            ],
        ])
    );
    for (const part of chunk(events, ROWS_PER_PART)) {
        yield lines(
            part.map(({ at, kind, potty, endedAt, createdByName, note }) => [
                dayOf(at),
                wallTimeOf(at),
                kinds[kind],
                potty?.map((detail) => details[detail]).join(" + "),
                endedAt && Math.floor((endedAt - at) / MINUTE),
                createdByName,
                note,
            ]),
        );
    }
}

export async function exportJournalCsv(space: SpaceSession, format: Format): Promise<void> {
    const events = await space.readWhole((data) => data.find("events"));
    const stem = fileStem("Pupfolk", (await readPuppy(space.data))?.name, format.t("tabs.journal"), dayOf(space.now()));
    await space.services.files.saveAndShare({
        name: `${stem}.csv`,
        type: "csv",
        parts: partsOf(events.reverse(), format),
    });
}
