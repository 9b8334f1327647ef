import { seededRandom } from "@/dev/seed/history";
import { Device } from "./Device";
import { checkPromises } from "./promises";
import { ACTIONS, MISHAPS } from "./scenario";

/** Checks until all is well, and fails with the last complaint when the stage's patience runs out. */
async function settle(stage, devices, options) {
    for (let round = 1; ; round++) {
        await stage.wait(stage.settleStep);
        try {
            return await stage.finish(checkPromises(stage, devices, options));
        } catch (error) {
            if (round === stage.settleRounds) throw error;
        }
    }
}

/** Plays a scenario on a stage, the simulated server or the emulators, and then holds the app to its promises. */
export async function play(scenario, stage) {
    const random = seededRandom(scenario.seed);
    const owners = scenario.devices.flatMap((count, member) => Array(count).fill(stage.accounts[member]));
    const devices: Device[] = [];
    for (const account of owners)
        devices.push(new Device(account, await stage.networkFor(account, random), stage.clock, random));

    try {
        for (const device of devices) await device.start();
        await stage.wait(random() * 3000);
        for (const { move, who, n, pause } of scenario.steps) {
            const device = devices[who % devices.length];
            await device.start();
            if (move in ACTIONS) device.act((space) => ACTIONS[move][1](space, n));
            else await MISHAPS[move][1]({ stage, device, n });
            await stage.wait(pause);
        }

        for (const device of devices) {
            Object.assign(device, { diskFull: false, writesUntilKill: Infinity });
            device.network.set("up");
            await device.start();
            device.session?.connection.wake();
        }
        await stage.wait(3000);
        if (!stage.planActive) await settle(stage, devices, { mayHold: true });
        await stage.setPlan(true);
        await settle(stage, devices, { mayHold: false });

        // The same must hold from the disk alone.
        for (const device of devices) {
            await device.kill();
            device.network.set("cut");
            await device.start();
        }
        await settle(stage, devices, { mayHold: false });
    } finally {
        for (const device of devices) {
            await device.kill();
            device.network.close();
        }
    }
}
