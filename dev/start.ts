import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { EXPO_CLI_PATH, EXPO_ENV } from "@/scripts/exportApp";
import { startEmulators } from "@/test/emulator/startEmulators";
import { PORTS } from "./addresses";
import { adminAuth } from "./seed/admin";
import { DEMO_LOGINS, plantDemoFamily } from "./seed/demoFamily";
import { PASSWORD } from "./seed/plant";

async function main(isLanMode: boolean): Promise<void> {
    console.log("Starting the Firebase emulators…");
    const stopEmulators = await startEmulators({
        host: isLanMode ? "0.0.0.0" : undefined,
        dataFolder: join(__dirname, ".data"),
    });
    if ((await adminAuth.listUsers(1)).users.length === 0) await plantDemoFamily(Date.now(), DEMO_LOGINS);

    console.log(`\nPupfolk: http://localhost:${PORTS.app}\nThe demo family's password is "${PASSWORD}".`);
    for (const [role, email] of Object.entries(DEMO_LOGINS)) console.log(`  ${role.padEnd(8)} ${email}`);
    console.log("Ctrl-C stops all processes and saves the data. Delete dev/.data to reset it.\n");

    const hostFlag = isLanMode ? "--lan" : "--localhost";
    const expoArguments = [EXPO_CLI_PATH, "start", __dirname, "--port", String(PORTS.app), hostFlag];
    const expo = spawn(process.execPath, expoArguments, { stdio: "inherit", env: EXPO_ENV });
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill("SIGINT"));
    const [exitCode] = await once(expo, "close");

    console.log("Exporting the emulator data to dev/.data…");
    await stopEmulators();
    process.exit(exitCode ?? 0);
}

void main(process.argv.includes("--lan"));
