import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
    const directories = process.env.PATH?.split(delimiter) ?? [];
    const candidatePaths = directories.flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
    const executablePath = process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
    if (!executablePath)
        throw new Error(`None of ${EXECUTABLE_NAMES.join(", ")} is on PATH, and CHROMIUM_PATH is unset`);
    return executablePath;
}

export const launchOptions = {
    executablePath: findChromium(),
    // Only loopback resolves, because on a network error the Firestore SDK requests an image from a Google host.
    args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1", "--disable-quic"],
};
