import { seededRandom } from "@/dev/seed/history";
import { COLLECTIONS } from "@/src/model/documents";
import { Device } from "./Device";
import { checkPromises } from "./promises";
import { ACTIONS, MISHAPS } from "./scenario";

const STARTUP_DURATION = 3000;

/** Retries the invariant check up to `environment.settleRounds` times, and rethrows the last violation. */
async function waitForInvariants(environment, devices: Device[], options) {
    for (let attemptCount = 1; ; attemptCount++) {
        await environment.wait(environment.settleStep);
        try {
            return await environment.finish(checkPromises(environment, devices, options));
        } catch (error) {
            if (attemptCount === environment.settleRounds) throw error;
        }
    }
}

async function runSteps(environment, devices: Device[], steps) {
    for (const step of steps) {
        const device = devices[step.who % devices.length];
        await device.start();
        const [, runStep] = ACTIONS[step.move] ?? MISHAPS[step.move];
        if (step.move in ACTIONS) device.act((space) => runStep(space, step.n));
        else await runStep({ stage: environment, device, n: step.n });
        await environment.wait(step.pause);
    }
}

async function clearFaults(device: Device) {
    device.diskFull = false;
    device.writesUntilKill = Infinity;
    device.network.set("up");
    await device.start();
    device.session?.connection.wake();
}

/** A corrupt shard is detected, and fetched again, only when a query reads it. */
function queryAllCollections(device: Device) {
    for (const collection of COLLECTIONS) void device.space?.data.find(collection);
}

async function restartOffline(device: Device) {
    await device.kill();
    device.network.set("cut");
    await device.start();
}

/** Runs `scenario` in `environment`, which is the simulated server or the emulators, and checks the invariants. */
export async function runScenario(scenario, environment) {
    const random = seededRandom(scenario.seed);
    const deviceAccounts = scenario.devices.flatMap((deviceCount, memberIndex) =>
        Array(deviceCount).fill(environment.accounts[memberIndex]),
    );
    const devices: Device[] = [];
    for (const account of deviceAccounts) {
        devices.push(new Device(account, await environment.networkFor(account, random), environment.clock, random));
    }

    try {
        for (const device of devices) await device.start();
        await environment.wait(random() * STARTUP_DURATION);
        await runSteps(environment, devices, scenario.steps);

        for (const device of devices) await clearFaults(device);
        await environment.wait(STARTUP_DURATION);
        for (const device of devices) queryAllCollections(device);
        if (!environment.planActive) await waitForInvariants(environment, devices, { mayHold: true });
        await environment.setPlan(true);
        await waitForInvariants(environment, devices, { mayHold: false });

        for (const device of devices) await restartOffline(device);
        await waitForInvariants(environment, devices, { mayHold: false });
    } finally {
        for (const device of devices) {
            await device.kill();
            device.network.close();
        }
    }
}
