import { chunk } from "@/src/utils/lists";

const STEP_SIZE = 500;

type Stepper = <T>(items: T[], work: (part: T[]) => void | Promise<void>) => Promise<void>;

/** Works through lists of `total` items in all, a part at a time, letting the screen draw the progress in between. */
export function inSteps(total: number, onProgress: (share: number) => void): Stepper {
    let done = 0;
    return async (items, work) => {
        for (const part of chunk(items, STEP_SIZE)) {
            await work(part);
            onProgress((done += part.length) / total);
            await new Promise((resolve) => setTimeout(resolve));
        }
    };
}
