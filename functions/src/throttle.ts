import { millisecondsInMinute } from "date-fns/constants";
import { Timestamp, type Transaction } from "firebase-admin/firestore";
import { refusal, type Call } from "./call";
import { hashedId } from "./store";

const WINDOW = 15 * millisecondsInMinute;
const GUESSES_PER_ACCOUNT = 10;
/** Higher, because a household or a mobile network shares one address. */
const GUESSES_PER_ADDRESS = 50;

/**
 * Refuses a caller who has guessed wrong too often, and returns the function that counts one more wrong guess.
 * It shares the look-up's transaction, so guesses sent in parallel are all counted.
 */
export async function throttleGuesses({ db, uid, address }: Call, tx: Transaction): Promise<() => void> {
    const now = Date.now();

    async function check(subject: string, allowed: number): Promise<() => void> {
        const counter = await tx.get(db.collection("attempts").doc(hashedId(subject)));
        const running = counter.get("expiresAt")?.toMillis() > now;
        const count: number = running ? counter.get("count") : 0;
        if (count >= allowed) throw refusal("too-many-attempts");
        const expiresAt = running ? counter.get("expiresAt") : Timestamp.fromMillis(now + WINDOW);
        return () => tx.set(counter.ref, { count: count + 1, expiresAt });
    }

    const counters = [
        await check(`account ${uid}`, GUESSES_PER_ACCOUNT),
        await check(`address ${address}`, GUESSES_PER_ADDRESS),
    ];
    return () => counters.forEach((count) => count());
}
