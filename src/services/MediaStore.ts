/** Where photos go so that the rest of the family can see them. Each method rejects when it cannot be reached. */
export interface MediaStore {
    /** Stores the JPEG at the local URI `file`. Safe to repeat. */
    put(key: string, file: string): Promise<void>;
    /** Undefined when nothing is stored under the key. */
    getUrl(key: string): Promise<string | undefined>;
    /** Safe to repeat, and for a key that was never stored. */
    remove(key: string): Promise<void>;
}
