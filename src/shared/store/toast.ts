import type { ReactNode } from "react";
import { create } from "zustand";
import { Alarm, systemClock } from "@/src/services/Clock";
import { SECOND } from "@/src/utils/time";

const SHOWN_FOR = 5 * SECOND;

export interface Toast {
    message: string;
    warning?: string;
    isError?: boolean;
    action?: { label: string; onPress(): void };
    /** A second row of controls. */
    extras?: ReactNode;
}

export const useToast = create<{ toast?: Toast }>(() => ({}));

const alarm = new Alarm(systemClock);

export function hideToast(): void {
    alarm.clear();
    useToast.setState({ toast: undefined });
}

/** Gives the toast its full time again, as when one of its controls is used. */
export function prolongToast(): void {
    alarm.set(SHOWN_FOR, hideToast);
}

export function showToast(toast: Toast): void {
    useToast.setState({ toast });
    prolongToast();
}
