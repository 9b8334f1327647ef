import type { ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { Icon, type IconName } from "@/src/shared/atoms/Icon";
import { Row } from "@/src/shared/atoms/Row";
import { Text } from "@/src/shared/atoms/Text";
import { themedStyles } from "@/src/shared/theme/themedStyles";
import { RADIUS, SPACE } from "@/src/shared/theme/tokens";

interface CardProps {
    title?: string;
    icon?: IconName;
    /** At the right of the title. */
    aside?: ReactNode;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function Card({ title, icon, aside, style, children }: CardProps): ReactNode {
    const styles = useStyles();
    return (
        <View style={[styles.card, style]}>
            {title !== undefined && (
                <Row>
                    {icon && <Icon name={icon} />}
                    <Text role="heading" aria-level={2} type="strong" fill>
                        {title}
                    </Text>
                    {aside}
                </Row>
            )}
            {children}
        </View>
    );
}

const useStyles = themedStyles(({ colors }) => ({
    card: {
        padding: SPACE.md,
        gap: SPACE.md,
        borderRadius: RADIUS.lg,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
    },
}));
