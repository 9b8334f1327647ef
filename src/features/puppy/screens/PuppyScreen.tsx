import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Loading } from "@/src/shared/atoms/Loading";
import { Notice } from "@/src/shared/atoms/Notice";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { Card } from "@/src/shared/components/Card";
import { Fact } from "@/src/shared/components/Fact";
import { Rows } from "@/src/shared/components/Rows";
import { Screen } from "@/src/shared/components/Screen";
import { useFormat } from "@/src/shared/hooks/useFormat";
import { useLive } from "@/src/shared/hooks/useLive";
import { useNow } from "@/src/shared/hooks/useNow";
import { goBack } from "@/src/shared/navigation";
import { PuppyAvatar } from "@/src/shared/photos/PuppyAvatar";
import { useIsOwner } from "@/src/shared/providers/session";
import { dayOf } from "@/src/utils/time";
import { PuppyEditor } from "../components/PuppyEditor";
import { readPuppy } from "../services/profile";
import { profileFacts } from "../services/profileFacts";

export default function PuppyScreen(): ReactNode {
    const { t } = useTranslation();
    const format = useFormat();
    const today = dayOf(useNow());
    const isOwner = useIsOwner();
    const puppy = useLive(readPuppy);
    if (puppy && isOwner) return <PuppyEditor puppy={puppy} />;

    return (
        <Screen title={t("puppy.title")} onBack={goBack}>
            {puppy ? (
                <Card>
                    <Row gap="md">
                        <PuppyAvatar photoKey={puppy.photoKey} size={88} />
                        <Text type="heading" fill>
                            {puppy.name}
                        </Text>
                    </Row>
                    <Rows>
                        {profileFacts(puppy, today, format).map(([label, value]) => (
                            <Fact key={label} label={label} value={value} />
                        ))}
                    </Rows>
                </Card>
            ) : (
                <Loading />
            )}
            {!isOwner && <Notice text={t("puppy.ownerEdits")} />}
        </Screen>
    );
}
