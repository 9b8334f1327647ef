import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { Alarm } from "@/src/services/Clock";
import { useKeeper } from "@/src/shared/providers/session";
import { SECOND } from "@/src/utils/time";

const STEP = 15 * SECOND;

/** The time, renewed on every quarter minute, so exactly at midnight, and when the app returns to the foreground. */
export function useNow(): number {
    const { clock } = useKeeper().services;
    const [now, setNow] = useState(() => clock.now());

    useEffect(() => {
        const alarm = new Alarm(clock);
        const wind = (): void => alarm.set(STEP - (clock.now() % STEP), tick);
        function tick(): void {
            setNow(clock.now());
            wind();
        }
        wind();
        const subscription = AppState.addEventListener("change", tick);
        return () => {
            alarm.clear();
            subscription.remove();
        };
    }, [clock]);

    return now;
}
