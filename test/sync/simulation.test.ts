import * as fc from "fast-check";
import { HOUR, MINUTE } from "@/src/utils/time";
import { runScenario } from "./support/runScenario";
import { scenarios } from "./support/scenario";
import { simulatedStage } from "./support/simulatedStage";

const numRuns = Number(process.env.SEEDS ?? 300);
const seed = Number(process.env.SEED ?? 1);
const pauses = [0, 0, 3, 10, 40, 40, 120, 120, 400, 400, 1500, 1500, 5000, 12_000, 25_000, 6 * MINUTE];

test(
    `the sync invariants hold in ${numRuns} fault-injection scenarios`,
    () =>
        fc.assert(
            fc.asyncProperty(scenarios({ members: 11, steps: { maxLength: 80 }, pauses }), (scenario) =>
                runScenario(scenario, simulatedStage(scenario.devices.length)),
            ),
            { numRuns, seed, includeErrorInReport: true },
        ),
    2 * HOUR,
);
