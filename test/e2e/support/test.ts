import { test as base, expect } from "@playwright/test";
import { plantFamily, type Family } from "../../support/family";
import { Phone, type PhoneOptions } from "./Phone";

interface Fixtures {
    family: Family;
    /** A new device, signed in if an account is given and otherwise on Welcome. */
    phoneOf(account?: { email: string }, options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<Fixtures>({
    family: async ({ browserName: _ }, provide) => provide(await plantFamily()),

    async phoneOf({ browser }, provide) {
        const phones: Phone[] = [];
        await provide(async (account, options) => {
            const phone = await Phone.open(browser, options);
            phones.push(phone);
            await (account ? phone.signIn(account) : phone.restart());
            return phone;
        });
        for (const phone of phones) await phone.page.context().close();
        expect(phones.flatMap((phone) => phone.crashes)).toEqual([]);
    },
});

export { expect };
