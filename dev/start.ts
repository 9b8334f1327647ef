import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { startEmulators } from "@/test/emulator/startEmulators";
import { PORTS } from "./addresses";
import { adminAuth } from "./seed/admin";
import { DEMO_LOGINS, plantDemoFamily } from "./seed/demoFamily";
import { PASSWORD } from "./seed/plant";

async function main(onLan: boolean): Promise<void> {
    console.log("Starting the Firebase emulators…");
    const stopEmulators = await startEmulators({
        host: onLan ? "0.0.0.0" : undefined,
        dataFolder: join(__dirname, ".data"),
    });
    if ((await adminAuth.listUsers(1)).users.length === 0) await plantDemoFamily(Date.now(), DEMO_LOGINS);

    console.log(`\nPupfolk: http://localhost:${PORTS.app}\nThe demo family's password is "${PASSWORD}".`);
    for (const [role, email] of Object.entries(DEMO_LOGINS)) console.log(`  ${role.padEnd(8)} ${email}`);
    console.log("Ctrl-C ends everything and keeps the data. Delete dev/.data to start afresh.\n");

    const args = [
        require.resolve("expo/bin/cli"),
        "start",
        __dirname,
        "--port",
        String(PORTS.app),
        onLan ? "--lan" : "--localhost",
    ];
    const expo = spawn(process.execPath, args, {
        stdio: "inherit",
        env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env },
    });
    for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"]) process.on(signal, () => expo.kill("SIGINT"));
    const [code] = await once(expo, "close");

    console.log("Saving the data…");
    await stopEmulators();
    process.exit(code ?? 0);
}

void main(process.argv.includes("--lan"));
