const common = { moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" }, modulePathIgnorePatterns: ["/\\.stage/"] };

const onNode = (displayName, testMatch, extra) => ({
    ...common,
    displayName,
    testMatch,
    testEnvironment: "<rootDir>/test/support/ZonedEnvironment.js",
    transform: { "\\.ts$": ["babel-jest", { caller: { name: "metro", platform: "web", isServer: true } }] },
    ...extra,
});

const onPhone = (platform) => ({
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ["<rootDir>/test/phone/*.test.tsx"],
    setupFilesAfterEnv: ["<rootDir>/test/phone/support/nativeModules.ts"],
    transform: { "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [
        "/node_modules/(?!.*(react-native|expo|standard-navigation|flash-list|gorhom|uuid|firebase))",
    ],
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        onNode("logic", ["**/__tests__/*.test.ts", "<rootDir>/test/sync/simulation.test.ts"]),
        onPhone("ios"),
        onPhone("android"),
        onNode("server", ["<rootDir>/test/(rules|functions)/*.test.ts"]),
        onNode("relay", ["<rootDir>/test/sync/*.emulator.test.ts"], {
            resolver: "<rootDir>/test/support/phoneFirestoreResolver.js",
        }),
    ],
};
