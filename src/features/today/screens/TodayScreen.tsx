import { useState, type ReactNode } from "react";
import { EVENT_KINDS, type EventKind } from "@/src/model/entities";
import { Row } from "@/src/shared/atoms/Row";
import { PlanEndedNotice } from "@/src/shared/components/PlanEndedNotice";
import { Screen } from "@/src/shared/components/Screen";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useLive } from "@/src/shared/hooks/useLive";
import { useNow } from "@/src/shared/hooks/useNow";
import { dayOf } from "@/src/utils/time";
import { ChecklistCard } from "../components/ChecklistCard";
import { CompanionCard } from "../components/CompanionCard";
import { LateLogSheet } from "../components/LateLogSheet";
import { LogButton } from "../components/LogButton";
import { OngoingCard } from "../components/OngoingCard";
import { PottyCard } from "../components/PottyCard";
import { TodayHeader } from "../components/TodayHeader";
import { useLogging } from "../hooks/useLogging";
import { readOverview } from "../services/overview";

export default function TodayScreen(): ReactNode {
    const format = useFormat();
    const now = useNow();
    const overview = useLive(readOverview, now);
    const handleLog = useLogging();
    const [lateKind, setLateKind] = useState<EventKind>();
    if (!overview) return <Screen>{null}</Screen>;

    return (
        <Screen header={<TodayHeader puppy={overview.puppy} today={dayOf(now)} />}>
            <PlanEndedNotice />
            <PottyCard overview={overview} now={now} />
            <Row wrap>
                {EVENT_KINDS.map((kind) => {
                    const last = overview.latest[kind];
                    return (
                        <LogButton
                            key={kind}
                            kind={kind}
                            when={last && format.ago(last.at, now)}
                            name={last?.createdByName}
                            onLog={handleLog}
                            onLogEarlier={setLateKind}
                        />
                    );
                })}
            </Row>
            {overview.ongoing && <OngoingCard event={overview.ongoing} />}
            <ChecklistCard rows={overview.checklist} />
            <CompanionCard overview={overview} now={now} />
            {lateKind && <LateLogSheet kind={lateKind} onLog={handleLog} onClose={() => setLateKind(undefined)} />}
        </Screen>
    );
}
