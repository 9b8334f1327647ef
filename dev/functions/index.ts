import { buildFunctions } from "@/functions/src/buildFunctions";
import { localReceiptVerifier } from "./localReceiptVerifier";

module.exports = buildFunctions({ verifier: localReceiptVerifier });
