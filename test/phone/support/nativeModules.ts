import "react-native-gesture-handler/jestSetup";

jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("@react-native-async-storage/async-storage", () =>
    jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-reanimated/mock", () => ({
    ...jest.requireActual("react-native-reanimated/mock"),
    useReducedMotion: () => false,
}));
jest.mock("@gorhom/bottom-sheet", () => jest.requireActual("@gorhom/bottom-sheet/mock"));
jest.mock("@react-native-community/datetimepicker", () => ({
    __esModule: true,
    default: "DateTimePicker",
    DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => ({
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
    measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 60 }),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: jest.fn(() => ({ remove() {} })) }));
jest.mock("expo-crypto", () => ({
    getRandomValues: (bytes) => jest.requireActual("node:crypto").randomFillSync(bytes),
}));
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), notificationAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({ requestCameraPermissionsAsync: jest.fn(), launchCameraAsync: jest.fn() }));
jest.mock("expo-localization", () => {
    const locales = [{ languageCode: "en", regionCode: "GB" }];
    return { useLocales: () => locales, useCalendars: jest.fn(() => [{ uses24hourClock: true }]) };
});

// Hermes has none of these.
for (const name of ["PluralRules", "RelativeTimeFormat", "ListFormat", "Locale", "DisplayNames", "Segmenter"])
    delete Intl[name];
