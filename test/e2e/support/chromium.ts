import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const onPath = process.env.PATH.split(delimiter).flatMap((folder) =>
    ["chromium", "chromium-browser", "google-chrome"].map((name) => join(folder, name)),
);
const executablePath = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
if (!executablePath) throw new Error("Chromium is not on PATH. Install it, or set CHROMIUM_PATH.");

export const launchOptions = {
    executablePath,
    // Nothing but loopback resolves: on a network error the Firestore SDK would ask a Google host for an image.
    args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1", "--disable-quic"],
};
