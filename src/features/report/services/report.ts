import { readRecords } from "@/src/features/health/services/records";
import { readRecentDays } from "@/src/features/journal/services/timeline";
import { readPuppy } from "@/src/features/puppy/services/profile";
import type { Format } from "@/src/i18n/format";
import type { SpaceSession } from "@/src/services/session/SpaceSession";
import { fileStem } from "@/src/utils/text";
import { dayOf } from "@/src/utils/time";
import { reportPage } from "../helpers/reportPage";

const DAYS_OF_CARE = 14;

export async function shareReport(space: SpaceSession, format: Format): Promise<void> {
    const { data } = space;
    const today = dayOf(space.now());
    const [puppy, records, days] = await Promise.all([
        readPuppy(data),
        readRecords(data),
        readRecentDays(data, today, DAYS_OF_CARE),
    ]);
    const stem = fileStem(puppy?.name, format.t("report.title"), today);
    const html = reportPage(stem, { today, puppy, records, days, isWhole: data.isLoaded() }, format);
    await space.services.files.printAndShare({ name: `${stem}.pdf`, html, paper: format.paper });
}
