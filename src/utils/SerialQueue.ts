/** Runs tasks one after another. A task that fails rejects its own promise and holds up nothing. */
export class SerialQueue {
    private tail: Promise<unknown> = Promise.resolve();

    run<T>(task: () => T | Promise<T>): Promise<T> {
        const result = this.tail.then(task);
        this.tail = result.catch(() => undefined);
        return result;
    }

    /** Resolves when everything queued so far has finished. */
    async idle(): Promise<void> {
        await this.tail;
    }
}
