import { create } from "zustand";

export interface Question {
    title: string;
    message: string;
    /** The label of the button that goes ahead. */
    yes: string;
    no?: string;
}

export const useConfirmation = create<{ open?: Question & { answer(yes: boolean): void } }>(() => ({}));

/** Asks before something that cannot be taken back. */
export function askFirst(question: Question): Promise<boolean> {
    useConfirmation.getState().open?.answer(false);
    return new Promise((resolve) => {
        function answer(yes: boolean): void {
            useConfirmation.setState({ open: undefined });
            resolve(yes);
        }
        useConfirmation.setState({ open: { ...question, answer } });
    });
}
