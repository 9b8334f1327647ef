const expo = require("eslint-config-expo/flat");
const boundaries = require("eslint-plugin-boundaries");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const SHIPPED = ["index.tsx", "app/**", "src/**", "functions/src/**"];
const UNIT_TESTS = ["**/__tests__/**"];

const inFeature = (type, folder) => ({
    type,
    pattern: `src/features/*/${folder}`,
    capture: ["feature"],
    partialMatch: false,
});
const folder = (type, pattern) => ({ type, pattern, partialMatch: false });
const any = (...types) => ({ to: { element: { types } } });
const own = (...types) => ({
    to: { element: { types, captured: { feature: "{{ from.element.captured.feature }}" } } },
});
const policy = (type, ...allowed) => allowed.map((allow) => ({ from: { element: { type } }, allow }));

const BASE = ["model", "util"];
const COMMON = ["shared", "service", "i18n", ...BASE];

module.exports = defineConfig([
    globalIgnores([
        "**/dist",
        "**/.expo",
        "**/.stage",
        "**/.build",
        "functions/lib",
        "test-results",
        "**/expo-env.d.ts",
    ]),
    expo,
    { linterOptions: { noInlineConfig: true } },
    { files: ["**/*.js"], languageOptions: { globals: globals.node } },
    {
        // Imports run one way: route → screen → components and hooks → feature services → services → model.
        files: SHIPPED,
        ignores: UNIT_TESTS,
        plugins: { boundaries },
        settings: {
            "boundaries/elements": [
                inFeature("screen", "screens"),
                inFeature("component", "components"),
                inFeature("hook", "hooks"),
                inFeature("helper", "helpers"),
                inFeature("feature-service", "services"),
                folder("route", "app"),
                folder("shared", "src/shared"),
                folder("service", "src/services"),
                folder("i18n", "src/i18n"),
                folder("model", "src/model"),
                folder("util", "src/utils"),
                folder("function", "functions/src"),
            ],
            "boundaries/files": [{ pattern: "**/_layout.tsx", category: "layout" }],
        },
        rules: {
            "boundaries/dependencies": [
                "error",
                {
                    default: "disallow",
                    policies: [
                        ...policy("route", any("screen")),
                        { from: { file: { categories: "layout" } }, allow: any(...COMMON) },
                        ...policy("screen", own("component", "hook", "helper"), any("feature-service", ...COMMON)),
                        ...policy("component", own("hook", "helper"), any("feature-service", ...COMMON)),
                        ...policy("hook", own("component", "helper"), any("feature-service", ...COMMON)),
                        ...policy("helper", any("feature-service", ...COMMON)),
                        ...policy("feature-service", own("helper"), any("feature-service", "service", "i18n", ...BASE)),
                        ...policy("shared", any(...COMMON)),
                        ...policy("service", any(...BASE)),
                        ...policy("i18n", any(...BASE)),
                        ...policy("function", any(...BASE)),
                        ...policy("model", any("util")),
                    ],
                },
            ],
            "import/no-restricted-paths": ["error", { zones: [{ target: ".", from: ["./dev", "./test", "./bench"] }] }],
        },
    },
    {
        files: SHIPPED,
        ignores: [...UNIT_TESTS, "src/services/firebase/**"],
        rules: {
            "no-restricted-imports": [
                "error",
                {
                    patterns: [{ regex: "^@?firebase(/|$)", message: "Only src/services/firebase talks to Firebase." }],
                    paths: ["date-fns", "@expo/vector-icons"].map((name) => ({
                        name,
                        message: "Import the one part that you need; the index ships all of them.",
                    })),
                },
            ],
        },
    },
    {
        files: ["app/**", "src/**"],
        ignores: [...UNIT_TESTS, "src/shared/theme/palettes.ts", "src/shared/companion/artwork.ts"],
        rules: {
            "no-restricted-syntax": [
                "error",
                { selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]", message: "Colours come from the theme." },
            ],
        },
    },
    {
        files: ["**/*.{ts,tsx}"],
        ignores: [...UNIT_TESTS, "test/**", "bench/**"],
        rules: {
            "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
            "@typescript-eslint/no-explicit-any": "error",
            "max-lines": ["error", 250],
        },
    },
]);
