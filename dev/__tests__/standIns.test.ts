import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { describeBillingService } from "@/test/contracts/billingService";
import { describeMediaStore } from "@/test/contracts/mediaStore";
import { describeReceiptVerifier } from "@/test/contracts/receiptVerifier";
import { MemoryStore } from "@/test/support/MemoryStore";
import { localBilling } from "../billing/localBilling";
import { localReceiptVerifier } from "../functions/localReceiptVerifier";
import { folderMediaStore } from "../media/folderMediaStore";
import { serveMediaFolder } from "../media/serveMediaFolder";

function shopper(answer = "confirm") {
    const id = crypto.randomUUID();
    return localBilling({ storage: new MemoryStore(), shopper: async () => id, ask: async () => answer });
}

const folder = mkdtempSync(join(tmpdir(), "pupfolk-"));
const store = {};
let server;

beforeAll(async () => {
    server = serveMediaFolder(folder, 0);
    await once(server, "listening");
    Object.assign(store, folderMediaStore(`http://127.0.0.1:${server.address().port}`));
});

afterAll(() => {
    server.close().closeAllConnections();
    rmSync(folder, { recursive: true });
});

describeBillingService("the local store", shopper);
describeReceiptVerifier("the local store", localReceiptVerifier, shopper);
describeMediaStore("the dev entry's loopback folder", {
    store,
    fileWith: (content) => `data:image/jpeg,${content}`,
    read: async (url) => (await fetch(url)).text(),
});
