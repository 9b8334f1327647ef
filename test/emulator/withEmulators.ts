import { spawn } from "node:child_process";
import { once } from "node:events";
import { emulatorsAreRunning, startEmulators } from "./startEmulators";

/** Runs a shell command with the emulators up, starting and ending them unless they already are. */
async function main(command: string): Promise<void> {
    const stop = (await emulatorsAreRunning()) ? undefined : await startEmulators();
    const [code] = await once(spawn(command, { shell: true, stdio: "inherit" }), "close");
    await stop?.();
    process.exit(code ?? 1);
}

void main(process.argv.slice(2).join(" "));
