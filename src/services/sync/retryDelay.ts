import { reasonOf } from "@/src/model/Failure";
import { SECOND } from "@/src/utils/time";

/** Trying an unreachable server costs nothing. After any other fault, each try is a billed read or write. */
export function retryDelay(error: unknown): number {
    return reasonOf(error) === "offline" ? 2 * SECOND : 20 * SECOND;
}
