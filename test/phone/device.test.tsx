import AsyncStorage from "@react-native-async-storage/async-storage";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { notificationAsync } from "expo-haptics";
import { launchCameraAsync, requestCameraPermissionsAsync } from "expo-image-picker";
import { useCalendars } from "expo-localization";
import { addNetworkStateListener } from "expo-network";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AppState, BackHandler, Linking, Platform } from "react-native";
import { HOUR } from "@/src/utils/time";
import { parcelOf } from "../support/offlineSpace";
import { NOW, openApp } from "./support/openApp";

const press = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

beforeEach(() => jest.clearAllMocks());

test("a tap is felt once it is saved, and can be undone", async () => {
    await openApp("/today");
    await press(/^Log Potty/);
    await screen.findByText("Potty logged");
    expect(notificationAsync).toHaveBeenCalledWith("success");
    await screen.findAllByText("just now");
    await press("Undo");
    expect(await screen.findByText("No potty logged yet")).toBeOnTheScreen();
});

test("the timer is right, and the app reconnects, the moment it returns to the foreground", async () => {
    const backend = await openApp("/today", { parcels: [parcelOf("events", { kind: "potty", at: NOW - HOUR })] });
    await screen.findByText("1 h 0 min");
    const become = (state) =>
        act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)));
    await become("background");
    jest.setSystemTime(NOW + 2 * HOUR);
    await become("active");
    expect(screen.getByTestId("potty-timer")).toHaveTextContent("3 h 0 min");
    expect(backend.reconnect).toHaveBeenCalledTimes(1);
});

test("a change of network reconnects; a repeated report of the same one does not", async () => {
    const backend = await openApp("/more");
    const report = (type) =>
        act(async () => addNetworkStateListener.mock.lastCall[0]({ type, isConnected: type !== "NONE" }));
    for (const type of ["WIFI", "WIFI", "NONE"]) await report(type);
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
    expect(backend.reconnect).not.toHaveBeenCalled();
    await report("CELLULAR");
    expect(backend.reconnect).toHaveBeenCalledTimes(1);
});

test("a denied camera gives a message and a link to Settings", async () => {
    jest.spyOn(Linking, "openSettings").mockResolvedValue();
    requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    await openApp("/puppy");
    await press("Take photo");
    expect(await screen.findByText(/isn't allowed to use the camera/)).toBeOnTheScreen();
    await press("Open Settings");
    await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
    expect(launchCameraAsync).not.toHaveBeenCalled();
});

test.each([
    [true, "17:30"],
    [false, "5:30 PM"],
])("with the 24-hour clock %s, the system's picker gives %s", async (uses24hourClock, shown) => {
    useCalendars.mockReturnValue([{ uses24hourClock }]);
    await openApp("/routine");
    await press("Add step");
    await press("Time");
    const picker =
        Platform.OS === "ios"
            ? screen.UNSAFE_getByType("DateTimePicker").props
            : DateTimePickerAndroid.open.mock.lastCall[0];
    await act(async () => picker.onValueChange({}, new Date(2024, 0, 17, 17, 30)));
    // iOS's wheels follow the phone's setting by themselves.
    if (Platform.OS === "ios") await press("Done");
    else expect(picker.is24Hour).toBe(uses24hourClock);
    await waitFor(() => expect(screen.getByRole("button", { name: "Time" })).toHaveTextContent(shown));
});

test("the back key closes a sheet, but asks first once something is typed", async () => {
    const subscribe = jest.spyOn(BackHandler, "addEventListener");
    await openApp("/health");
    await press("Add weight");
    await act(async () => fireEvent.changeText(screen.getByLabelText("Weight"), "4,35"));
    await act(async () => expect(subscribe.mock.lastCall[1]()).toBe(true));
    await press("Discard");
    await waitFor(() => expect(screen.queryByLabelText("Weight")).not.toBeOnTheScreen());
});

test("a setting that cannot be written to storage shows an error toast", async () => {
    await openApp("/settings");
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("database or disk is full"));
    fireEvent.press(await screen.findByRole("radio", { name: "Dark" }));
    expect(await screen.findByTestId("toast")).toHaveTextContent(/Not saved/);
});

test("a screen reader moves a routine step with an action", async () => {
    await openApp("/routine");
    fireEvent(await screen.findByRole("button", { name: /^0?7:00/ }), "accessibilityAction", {
        nativeEvent: { actionName: "moveDown" },
    });
    await waitFor(() => expect(screen.getAllByTestId("routine-step")[1]).toHaveTextContent(/7:00/));
});
