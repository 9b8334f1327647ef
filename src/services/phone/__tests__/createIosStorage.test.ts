import { createIosStorage } from "../createIosStorage";

const MAX_INLINE_LENGTH = 1024;

function createStorage() {
    const multiSet = jest.fn(async () => {});
    const getLastValues = () => multiSet.mock.lastCall[0].map(([, value]) => value);
    return { storage: createIosStorage({ multiSet }), multiSet, getLastValues };
}

function isInlineValue(value) {
    return value.length <= MAX_INLINE_LENGTH;
}

test.each([2, 1024, 1025])("a value of %i characters is written above the inline length", async (length) => {
    const { storage, getLastValues } = createStorage();
    await storage.multiSet([["key", "1".repeat(length)]]);
    expect(getLastValues().map(isInlineValue)).toEqual([false]);
});

test("a padded value parses to the same JSON", async () => {
    const { storage, getLastValues } = createStorage();
    await storage.multiSet([["key", '[{"note":"Zoë "}]']]);
    expect(JSON.parse(getLastValues()[0])).toEqual([{ note: "Zoë " }]);
});

test("only the first write after a failure forces a manifest flush", async () => {
    const { storage, multiSet, getLastValues } = createStorage();
    multiSet.mockRejectedValueOnce(new Error("Failed to write manifest file."));
    await expect(storage.multiSet([["key", "1"]])).rejects.toThrow("manifest");

    await storage.multiSet([["key", "2"]]);
    expect(getLastValues().some(isInlineValue)).toBe(true);
    await storage.multiSet([["key", "3"]]);
    expect(getLastValues().some(isInlineValue)).toBe(false);
});
