import { mkdirSync } from "node:fs";
import { readFile, rm, writeFile } from "node:fs/promises";
import { createServer, type IncomingMessage, type Server } from "node:http";
import { join } from "node:path";
import { buffer } from "node:stream/consumers";
import { photoKey } from "@/src/model/schemas/fields";

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

async function handle(request: IncomingMessage, folder: string): Promise<Buffer | void> {
    const file = join(folder, await photoKey.required().validate(request.url?.slice(1)));
    if (request.method === "PUT") return writeFile(file, await buffer(request));
    if (request.method === "DELETE") return rm(file, { force: true });
    if (request.method !== "OPTIONS") return readFile(file);
}

/** A folder of photos on loopback, so that two browser profiles see each other's. */
export function serveMediaFolder(folder: string, port: number): Server {
    mkdirSync(folder, { recursive: true });
    return createServer((request, response) => {
        const { origin = "" } = request.headers;
        if (LOOPBACK_ORIGIN.test(origin)) response.setHeader("Access-Control-Allow-Origin", origin);
        response.setHeader("Access-Control-Allow-Methods", "GET, HEAD, PUT, DELETE");
        handle(request, folder).then(
            (photo) => response.writeHead(200, { "Content-Type": "image/jpeg" }).end(photo),
            (error: NodeJS.ErrnoException) => response.writeHead(error.code === "ENOENT" ? 404 : 400).end(),
        );
    }).listen(port, "127.0.0.1");
}
