import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "@/src/shared/atoms/Icon";
import { TAB_BAR_HEIGHT, TYPE } from "@/src/shared/theme/tokens";
import { useTheme } from "@/src/shared/theme/useTheme";

const TABS = [
    { name: "today", icon: "paw" },
    { name: "journal", icon: "book" },
    { name: "routine", icon: "time" },
    { name: "health", icon: "heart" },
    { name: "more", icon: "ellipsis-horizontal-circle" },
] as const;

export default function TabsLayout(): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { bottom } = useSafeAreaInsets();

    return (
        <Tabs
            screenOptions={{
                headerShown: false,
                tabBarActiveTintColor: colors.accent,
                tabBarInactiveTintColor: colors.muted,
                tabBarAllowFontScaling: false,
                tabBarLabelStyle: TYPE.tag,
                tabBarStyle: {
                    height: TAB_BAR_HEIGHT + bottom,
                    backgroundColor: colors.card,
                    borderTopColor: colors.border,
                },
            }}
        >
            {TABS.map(({ name, icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    options={{
                        title: t(`tabs.${name}`),
                        tabBarIcon: ({ focused }) => (
                            <Icon
                                name={focused ? icon : `${icon}-outline`}
                                size={24}
                                tone={focused ? "accent" : "muted"}
                            />
                        ),
                    }}
                />
            ))}
        </Tabs>
    );
}
