import type { ReactNode } from "react";
import { Modal, ScrollView, View } from "react-native";
import { Text } from "@/src/shared/atoms/Text";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { Scrim } from "./Scrim";

interface DialogProps {
    title: string;
    onClose(): void;
    children: ReactNode;
}

/** Open for as long as it is mounted. iOS shows one at a time, so none may open another. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
    const styles = useStyles();
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            animationType="fade"
            aria-label={title}
            onRequestClose={onClose}
        >
            <View style={styles.stage}>
                <Scrim onPress={onClose} />
                <ScrollView style={styles.dialog} contentContainerStyle={styles.content}>
                    <Text role="heading" type="title">
                        {title}
                    </Text>
                    {children}
                </ScrollView>
            </View>
        </Modal>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    stage: { flex: 1, alignItems: "center", justifyContent: "center", padding: SPACE.md },
    dialog: {
        flexGrow: 0,
        width: "100%",
        maxWidth: 340,
        maxHeight: "88%",
        borderRadius: RADIUS.sheet,
        backgroundColor: colors.card,
    },
    content: { padding: SPACE.lg, gap: SPACE.md },
}));
