import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { ConfirmationHost } from "@/src/shared/components/ConfirmationHost";
import { ToastHost } from "@/src/shared/components/ToastHost";
import { useAccountState } from "@/src/shared/providers/session";
import { useTheme } from "@/src/shared/theme/useTheme";
import { endToAnnounce } from "@/src/services/session/AccountSession";

export { Breakdown as ErrorBoundary } from "@/src/shared/components/Breakdown";

/** When a guard closes on the open screen, the router falls back to `index`, which picks the next one. */
export default function RootLayout(): ReactNode {
    const { colors } = useTheme();
    const signedIn = useAccountState(() => true) ?? false;
    const hasSpace = useAccountState(({ space }) => space) !== undefined;
    const lostSpace = useAccountState(endToAnnounce) !== undefined;

    return (
        <>
            <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.ground } }}>
                <Stack.Screen name="index" />
                <Stack.Protected guard={!signedIn}>
                    <Stack.Screen name="welcome" options={{ animation: "fade" }} />
                    <Stack.Screen name="sign-up" />
                    <Stack.Screen name="sign-in" />
                    <Stack.Screen name="forgot-password" />
                </Stack.Protected>
                <Stack.Protected guard={!lostSpace}>
                    <Stack.Screen name="join" />
                    <Stack.Protected guard={signedIn}>
                        <Stack.Screen name="paywall" />
                        <Stack.Screen name="create-space" />
                        <Stack.Screen name="delete-account" />
                    </Stack.Protected>
                    <Stack.Protected guard={signedIn && !hasSpace}>
                        <Stack.Screen name="start" />
                    </Stack.Protected>
                    <Stack.Protected guard={hasSpace}>
                        <Stack.Screen name="(space)" options={{ animation: "fade" }} />
                    </Stack.Protected>
                </Stack.Protected>
                <Stack.Protected guard={lostSpace}>
                    <Stack.Screen name="space-ended" />
                </Stack.Protected>
            </Stack>
            <ToastHost />
            <ConfirmationHost />
        </>
    );
}
