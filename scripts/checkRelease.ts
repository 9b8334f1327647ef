// Builds the production app and functions, and fails if a bundle contains a development-only source file.

import { execSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { exportApp, listExportedFiles } from "./exportApp";

const PLATFORMS = ["ios", "android"];
const DEVELOPMENT_PATH_PATTERN = /^(dev|test|bench)\/|__tests__/;

interface Bundle {
    bundlePath: string;
    /** The directory that the source map's paths are relative to. */
    sourceRoot: string;
    entryPath: string;
}

function checkBundle({ bundlePath, sourceRoot, entryPath }: Bundle): void {
    const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8"));
    const sourcePaths = sources.map((source) => join(sourceRoot, source));
    // A change in the source map's path format would otherwise make the next check pass for any bundle.
    if (!sourcePaths.includes(entryPath)) throw new Error(`${bundlePath}.map does not list the entry ${entryPath}`);

    const developmentPaths = sourcePaths.filter((path) => DEVELOPMENT_PATH_PATTERN.test(path));
    if (developmentPaths.length > 0) {
        throw new Error(`${bundlePath} contains development-only files: ${developmentPaths.join(", ")}`);
    }
    console.log(`${bundlePath}: ${sourcePaths.length} source files, none from dev/, test/ or bench/`);
}

exportApp(".", PLATFORMS);
for (const platform of PLATFORMS) {
    checkBundle({ bundlePath: listExportedFiles(platform).bundlePath, sourceRoot: ".", entryPath: "index.tsx" });
}

execSync("npm run build --workspace functions --silent");
checkBundle({ bundlePath: "functions/lib/index.js", sourceRoot: "functions/lib", entryPath: "functions/src/index.ts" });
