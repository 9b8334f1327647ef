import { spawn } from "node:child_process";
import { once } from "node:events";
import {
    copyFileSync,
    createWriteStream,
    existsSync,
    mkdirSync,
    readFileSync,
    rmSync,
    symlinkSync,
    writeFileSync,
} from "node:fs";
import { join, resolve } from "node:path";
import { buildSync } from "esbuild";
import { PORTS, PROJECT_ID } from "@/dev/addresses";
import { serveMediaFolder } from "@/dev/media/serveMediaFolder";

const ROOT = resolve(__dirname, "../..");
const STAGE = join(__dirname, ".stage");
const LOG = join(STAGE, "emulators.log");

interface EmulatorOptions {
    host?: string;
    /** Where accounts, documents and photos are kept between runs. Without it they are thrown away. */
    dataFolder?: string;
}

/** The CLI reads nothing outside its config's folder, so the rules and the dev functions are put beside it. */
function stage(host: string): void {
    rmSync(STAGE, { recursive: true, force: true });
    mkdirSync(join(STAGE, "functions"), { recursive: true });
    copyFileSync(join(ROOT, "firestore.rules"), join(STAGE, "firestore.rules"));
    copyFileSync(join(ROOT, "functions/package.json"), join(STAGE, "functions/package.json"));
    symlinkSync(join(ROOT, "node_modules"), join(STAGE, "functions/node_modules"), "junction");
    buildSync({
        entryPoints: [join(ROOT, "dev/functions/index.ts")],
        outfile: join(STAGE, "functions/lib/index.js"),
        bundle: true,
        platform: "node",
        packages: "external",
    });
    const config = {
        firestore: { rules: "firestore.rules" },
        functions: { source: "functions", runtime: "nodejs22" },
        emulators: {
            auth: { host, port: PORTS.auth },
            firestore: { host, port: PORTS.firestore },
            functions: { host, port: PORTS.functions },
            ui: { enabled: false },
            singleProjectMode: false,
        },
    };
    writeFileSync(join(STAGE, "firebase.json"), JSON.stringify(config, null, 2));
}

/** Whether this project's emulators are up already, as they are during `npm run dev`. */
export function emulatorsAreRunning(): Promise<boolean> {
    return fetch(`http://127.0.0.1:${PORTS.functions}/${PROJECT_ID}/us-central1/createSpace`).then(
        (response) => response.status !== 404,
        () => false,
    );
}

/** Starts Auth, Firestore, Functions and the photo folder. Resolves to the function that ends them. */
export async function startEmulators({ host = "127.0.0.1", dataFolder }: EmulatorOptions = {}): Promise<
    () => Promise<void>
> {
    stage(host);
    const args = ["emulators:start", "--only", "auth,firestore,functions", "--project", PROJECT_ID];
    if (dataFolder) {
        const saved = join(dataFolder, "emulators");
        mkdirSync(dataFolder, { recursive: true });
        args.push("--export-on-exit", saved, ...(existsSync(saved) ? ["--import", saved] : []));
    }

    // In a process group of its own, so that Ctrl-C reaches it once, from here: a second signal would skip the export.
    const env = { ...process.env, METADATA_SERVER_DETECTION: "none", FUNCTIONS_DISCOVERY_TIMEOUT: "60" };
    const cli = spawn("firebase", args, { cwd: STAGE, env, detached: true });
    const interrupt = (): boolean => cli.killed || cli.kill("SIGINT");
    for (const event of ["SIGINT", "SIGTERM", "SIGHUP", "exit"]) process.on(event, interrupt);
    const log = createWriteStream(LOG);
    cli.stdout.pipe(log, { end: false });
    cli.stderr.pipe(log, { end: false });

    const ended = once(cli, "close").catch((cause: unknown) => {
        throw new Error("The Firebase CLI did not start. The README says what to have first.", { cause });
    });
    const ready = new Promise<true>((done) =>
        cli.stdout.on("data", (text) => /All emulators ready/.test(text) && done(true)),
    );
    if ((await Promise.race([ready, ended])) !== true)
        throw new Error(`The emulators did not start:\n${readFileSync(LOG, "utf8")}`);

    const media = serveMediaFolder(join(dataFolder ?? STAGE, "photos"), PORTS.media);
    return async () => {
        media.close().closeAllConnections();
        interrupt();
        await ended;
    };
}
