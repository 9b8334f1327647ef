import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { SpaceContext, useAccountState } from "@/src/shared/providers/session";

export const unstable_settings = { anchor: "(tabs)" };

export default function SpaceLayout(): ReactNode {
    const space = useAccountState((state) => state.space);
    if (!space) return null;

    // The key makes sure that no screen carries one family's data over to the next.
    return (
        <SpaceContext key={space.spaceId} value={space}>
            <BottomSheetModalProvider>
                <Stack screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="(tabs)" />
                    <Stack.Protected guard={space.me.role === "owner"}>
                        <Stack.Screen name="subscription" />
                        <Stack.Screen name="delete-space" />
                    </Stack.Protected>
                </Stack>
            </BottomSheetModalProvider>
        </SpaceContext>
    );
}
