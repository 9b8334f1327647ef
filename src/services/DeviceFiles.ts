export interface TextFile {
    name: string;
    type: "json" | "csv";
    /** The content in pieces, so that a long history is never one string. */
    parts: Iterable<string>;
}

export interface PrintedFile {
    name: string;
    html: string;
    paper: "a4" | "letter";
}

export interface PickedFile {
    /** In bytes, known before the content is read. */
    size: number;
    bytes(): Promise<Uint8Array>;
}

/** The photos that this device took, in the app's own storage. */
export interface PhotoFolder {
    keep(key: string, sourceUri: string): Promise<void>;
    /** Undefined when this device does not hold the photo. */
    uriOf(key: string): Promise<string | undefined>;
    drop(key: string): Promise<void>;
    keys(): Promise<string[]>;
}

export interface DeviceFiles {
    photos: PhotoFolder;
    /** Saves the file on the device, then offers it through the share sheet. */
    saveAndShare(file: TextFile): Promise<void>;
    /** Prints the page to a PDF, then offers it through the share sheet. */
    printAndShare(file: PrintedFile): Promise<void>;
    /** Undefined when the person cancels. */
    pick(): Promise<PickedFile | undefined>;
    /** Deletes a picker's temporary copy. A `uri` outside the app's cache is left unchanged. */
    deleteTemporaryFile(uri: string): void;
    /** Removes the saved files, so that the next person to sign in finds none. */
    clearSaved(): Promise<void>;
}
