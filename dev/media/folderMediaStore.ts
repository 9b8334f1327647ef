import type { MediaStore } from "@/src/services/MediaStore";

/** The browser's side of `serveMediaFolder`. */
export function folderMediaStore(origin: string): MediaStore {
    async function request(method: string, key: string, body?: Blob): Promise<Response> {
        const response = await fetch(`${origin}/${key}`, { method, body, cache: "no-store" });
        const isAbsent = method === "HEAD" && response.status === 404;
        if (!response.ok && !isAbsent) throw new Error(`The photo folder answered ${response.status}`);
        return response;
    }

    return {
        async put(key, file) {
            await request("PUT", key, await (await fetch(file)).blob());
        },
        async getUrl(key) {
            return (await request("HEAD", key)).ok ? `${origin}/${key}` : undefined;
        },
        async remove(key) {
            await request("DELETE", key);
        },
    };
}
