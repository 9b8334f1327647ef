import { ExpoRoot } from "expo-router";
import type { ReactNode } from "react";
import type { Services } from "@/src/services/Services";
import { AppProviders } from "@/src/shared/providers/AppProviders";

const routes = require.context("../app");

interface AppRootProps {
    services: Services;
}

export function AppRoot({ services }: AppRootProps): ReactNode {
    return (
        <AppProviders services={services}>
            <ExpoRoot context={routes} />
        </AppProviders>
    );
}
