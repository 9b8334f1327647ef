import { useState } from "react";
import { useTranslation } from "react-i18next";
import { reasonOf } from "@/src/model/Failure";

export interface Task {
    busy: boolean;
    /** Why the last run failed, in words for the screen. */
    error?: string;
    run(work: () => Promise<unknown>): Promise<void>;
}

/** For work that has a spinner, and a place on the screen for its failure. */
export function useTask(): Task {
    const { t } = useTranslation();
    const [state, setState] = useState<Omit<Task, "run">>({ busy: false });

    function run(work: () => Promise<unknown>): Promise<void> {
        setState({ busy: true });
        return work().then(
            () => setState({ busy: false }),
            (error: unknown) => setState({ busy: false, error: t(`errors.${reasonOf(error)}`) }),
        );
    }

    return { ...state, run };
}
