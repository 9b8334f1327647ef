import type { ReceiptVerifier } from "@/functions/src/ReceiptVerifier";
import { readReceipt } from "../billing/localReceipt";

export const localReceiptVerifier: ReceiptVerifier = {
    verify: async (receipt) => readReceipt(receipt),
};
