import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

export const EXPO_CLI_PATH = require.resolve("expo/bin/cli");
export const EXPO_ENV = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...process.env };

export interface ExportedFiles {
    bundlePath: string;
    assetPaths: string[];
}

/** Exports the Expo project in `projectDirectory` to its `dist` directory, with source maps. */
export function exportApp(projectDirectory: string, platforms: string[]): void {
    const platformArguments = platforms.flatMap((platform) => ["--platform", platform]);
    execFileSync(process.execPath, [EXPO_CLI_PATH, "export", "--source-maps", ...platformArguments], {
        cwd: projectDirectory,
        env: EXPO_ENV,
        stdio: ["ignore", "ignore", "inherit"],
    });
}

/** Lists the files of the production entry's last export for a native `platform`. */
export function listExportedFiles(platform: string): ExportedFiles {
    const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));
    const { bundle, assets }: { bundle: string; assets: { path: string }[] } = fileMetadata[platform];
    return { bundlePath: `dist/${bundle}`, assetPaths: [...new Set(assets.map(({ path }) => `dist/${path}`))] };
}
