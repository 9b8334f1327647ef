import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { EVENT_KINDS } from "@/src/model/entities";
import { Chip } from "@/src/shared/atoms/Chip";
import { Row } from "@/src/shared/atoms/Row";
import type { Field } from "@/src/shared/hooks/useForm";
import { PickerField } from "@/src/shared/inputs/PickerField";
import { TextField } from "@/src/shared/inputs/TextField";
import { SPACE } from "@/src/shared/theme/tokens";
import type { JournalFilter } from "../services/timeline";

interface JournalFiltersProps extends Field<JournalFilter> {
    /** Shows the search and the date as well as the chips. */
    isFinding: boolean;
}

export function JournalFilters({ isFinding, value, onChange }: JournalFiltersProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View>
            {isFinding && (
                <Row wrap style={styles.finder}>
                    <TextField
                        fill
                        autoFocus
                        inputMode="search"
                        autoCorrect={false}
                        label={t("journal.search")}
                        placeholder={t("journal.searchHint")}
                        value={value.search}
                        onChange={(search) => onChange({ ...value, search })}
                    />
                    <PickerField
                        fill
                        mode="date"
                        label={t("journal.jump")}
                        value={value.until ?? ""}
                        onChange={(until) => onChange({ ...value, until })}
                    />
                </Row>
            )}
            <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled">
                <Row role="radiogroup" aria-label={t("journal.filter")} style={styles.chips}>
                    {[undefined, ...EVENT_KINDS].map((kind) => (
                        <Chip
                            key={kind ?? "all"}
                            role="radio"
                            label={kind ? t(`kinds.${kind}`) : t("journal.all")}
                            checked={kind === value.kind}
                            onPress={() => onChange({ ...value, kind })}
                        />
                    ))}
                </Row>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    finder: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
    chips: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.xs },
});
