import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { phoneMediaStore } from "@/dev/media/phoneMediaStore";
import { phoneFiles } from "@/src/services/phone/phoneFiles";
import { describeMediaStore } from "../contracts/mediaStore";
import { parcelOf } from "../support/offlineSpace";
import { NOW, openApp } from "./support/openApp";

function cached(name: string, content: string) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(content);
    return file.uri;
}

async function shareBy(name: string) {
    shareAsync.mockClear();
    fireEvent.press(await screen.findByRole("button", { name }));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    const [uri, { mimeType }] = shareAsync.mock.lastCall;
    return { file: new File(uri), mimeType };
}

test("the vet report is printed, named after the puppy and the date, and shared, also twice in a day", async () => {
    printToFileAsync.mockImplementation(async ({ html }) => ({ uri: cached("random.pdf", html) }));
    await openApp("/health", { parcels: [parcelOf("healthRecords", { type: "medicine", name: "Wormer", at: NOW })] });
    await shareBy("Vet report (PDF)");
    const { file, mimeType } = await shareBy("Vet report (PDF)");

    expect([file.name, mimeType]).toEqual(["Mochi-Vet-report-2026-07-24.pdf", "application/pdf"]);
    expect(await file.text()).toMatch(/17:30.*Wormer/s);
    expect(printToFileAsync).toHaveBeenLastCalledWith(expect.objectContaining({ width: 595, height: 842 }));
    expect(new File(Paths.cache, "random.pdf").exists).toBe(false);
});

test("a backup is saved, shared, read back through the picker, and cleared on signing out", async () => {
    await openApp("/backup", { parcels: [parcelOf("events", { kind: "note", at: NOW, note: "Zoë 🐶" })] });
    await shareBy("Export backup");
    const { file, mimeType } = await shareBy("Export backup");
    expect(mimeType).toBe("application/json");
    expect(JSON.parse(await file.text()).events).toMatchObject([{ note: "Zoë 🐶" }]);

    getDocumentAsync.mockResolvedValue({ assets: [{ uri: cached("copy.json", await file.text()) }] });
    fireEvent.press(screen.getByRole("button", { name: "Choose backup file" }));
    expect(await screen.findByText("11 steps")).toBeOnTheScreen();

    await phoneFiles.clearSaved();
    expect(file.exists).toBe(false);
});

test("deleteTemporaryFile deletes a file in the cache directory", () => {
    const uri = cached("picked.jpg", "original");
    phoneFiles.deleteTemporaryFile(uri);
    expect(new File(uri).exists).toBe(false);
});

test("deleteTemporaryFile keeps a file outside the cache directory", () => {
    const file = new File(Paths.document, "original.jpg");
    file.create();
    phoneFiles.deleteTemporaryFile(file.uri);
    expect(file.exists).toBe(true);
});

describeMediaStore("the dev entry's folder on a phone", {
    store: phoneMediaStore,
    fileWith: (content) => cached("photo.jpg", content),
    read: (url) => new File(url).text(),
});
