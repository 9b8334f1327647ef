import { BottomSheetModal, BottomSheetScrollView, BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useEffect, useRef, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { BackHandler, Platform, TextInput, View, useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/src/shared/atoms/IconButton";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { useDiscardQuestion } from "@/src/shared/hooks/useDiscardQuestion";
import { InputContext } from "@/src/shared/inputs/TextField";
import { hideToast } from "@/src/shared/store/toast";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { COLUMN_WIDTH, RADIUS, SPACE } from "@/src/shared/theme/tokens";
import { Scrim } from "./Scrim";

// The sheet lifts itself over the keyboard only for its own input, which throws in a browser.
const SheetInput = Platform.OS === "web" ? TextInput : BottomSheetTextInput;

interface SheetProps {
    title: string;
    onClose(): void;
    /** It holds unsaved input, so closing asks first. */
    dirty?: boolean;
    children: ReactNode;
}

/** Open for as long as it is mounted. */
export function Sheet({ title, onClose, dirty, children }: SheetProps): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const { top, bottom } = useSafeAreaInsets();
    const { width } = useWindowDimensions();
    const mayDiscard = useDiscardQuestion();
    const modal = useRef<BottomSheetModal>(null);

    async function handleClose(): Promise<void> {
        if (!dirty || (await mayDiscard())) onClose();
    }

    useEffect(() => {
        hideToast();
        modal.current?.present();
    }, []);

    useEffect(() => {
        const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
            void handleClose();
            return true;
        });
        return () => subscription.remove();
    });

    return (
        <BottomSheetModal
            ref={modal}
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            topInset={top + SPACE.md}
            stackBehavior="push"
            enablePanDownToClose={!dirty}
            enableContentPanningGesture={false}
            overDragResistanceFactor={0}
            keyboardBlurBehavior="restore"
            // Also called after unmounting, when another sheet may have taken this one's place.
            onDismiss={() => modal.current && onClose()}
            style={[styles.sheet, { marginHorizontal: Math.max(0, width - COLUMN_WIDTH) / 2 }]}
            backgroundComponent={null}
            handleComponent={Grabber}
            backdropComponent={() => <Scrim onPress={() => modal.current && handleClose()} />}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <View
                    role="dialog"
                    aria-modal
                    aria-label={title}
                    style={[styles.content, { paddingBottom: bottom + SPACE.md }]}
                >
                    <Row style={styles.heading}>
                        <Text role="heading" type="title" fill>
                            {title}
                        </Text>
                        <IconButton icon="close" tone="muted" label={t("common.close")} onPress={handleClose} />
                    </Row>
                    <InputContext value={SheetInput}>{children}</InputContext>
                </View>
            </BottomSheetScrollView>
        </BottomSheetModal>
    );
}

function Grabber(): ReactNode {
    const styles = useStyles();
    return (
        <View style={styles.handle}>
            <View style={styles.grabber} />
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet, backgroundColor: colors.card },
    handle: { alignItems: "center", paddingVertical: SPACE.sm },
    grabber: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
    content: { gap: SPACE.md, paddingHorizontal: SPACE.md },
    heading: { marginRight: -SPACE.sm, marginBottom: -SPACE.sm },
}));
