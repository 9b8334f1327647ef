import * as fc from "fast-check";
import { HOUR, MINUTE } from "@/src/utils/time";
import { play } from "./support/play";
import { scenarios } from "./support/scenario";
import { simulatedStage } from "./support/simulatedStage";

const numRuns = Number(process.env.SEEDS ?? 300);
const seed = Number(process.env.SEED ?? 1);
const pauses = [0, 0, 3, 10, 40, 40, 120, 120, 400, 400, 1500, 1500, 5000, 12_000, 25_000, 6 * MINUTE];

test(
    `nothing is lost, doubled or brought back in ${numRuns} troubled families`,
    () =>
        fc.assert(
            fc.asyncProperty(scenarios({ members: 11, steps: { maxLength: 80 }, pauses }), (scenario) =>
                play(scenario, simulatedStage(scenario.devices.length)),
            ),
            { numRuns, seed, includeErrorInReport: true },
        ),
    2 * HOUR,
);
