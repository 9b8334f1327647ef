import { render, screen } from "expo-router/testing-library";
import { readFirebaseSettings } from "@/src/services/firebase/settings";
import { MissingSettings } from "@/src/shared/components/MissingSettings";
import { MINUTE } from "@/src/utils/time";
import { parcelOf } from "../support/offlineSpace";
import { NOW, openApp } from "./support/openApp";

const potty = parcelOf("events", { kind: "potty", at: NOW - 75 * MINUTE, note: "By the gate" });
const weights = [4, 5].map((kg) => parcelOf("healthRecords", { type: "weight", date: `2026-07-0${kg}`, kg }));

test.each([
    ["/", "1 h 15 min"],
    ["/journal", "By the gate"],
    [`/event/${potty.doc.id}`, "Today, 16:15"],
    [`/edit-event/${potty.doc.id}`, "Edit entry"],
    ["/routine", "07:15"],
    ["/health", "+7 kg"],
    ["/more", "ana@pupfolk.test"],
    ["/puppy", "For the care card"],
    ["/care-card", "None logged today."],
    ["/trends", "14 days"],
    ["/members", "1 of 11"],
    ["/subscription", "Payment due"],
    ["/backup", "Restore a backup"],
    ["/lessons", "0 of 10 done"],
    ["/lessons/play", "Try this today"],
    ["/settings", "Lavender"],
    ["/delete-space", "Type DELETE to confirm"],
    ["/delete-account", "Keep a backup first"],
    ["/paywall", /can't sell subscriptions/],
    ["/create-space", "Who's the puppy?"],
])("screen %# renders from what the phone has stored", async (url, text) => {
    await openApp(url, { parcels: [potty, ...weights] });
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test.each([
    ["/", "Pupfolk"],
    ["/sign-up", "Create your account"],
    ["/sign-in", "Welcome back"],
    ["/forgot-password", "Send link"],
    ["/join", "Invite code"],
    ["/journal", "Pupfolk"],
])("signed out, %s shows %s", async (url, text) => {
    await openApp(url, { signedIn: false });
    expect(await screen.findByText(text)).toBeOnTheScreen();
});

test("a build without Firebase settings names the missing ones", () => {
    Object.assign(process.env, {
        EXPO_PUBLIC_FIREBASE_API_KEY: "key",
        EXPO_PUBLIC_FIREBASE_PROJECT_ID: " ",
        EXPO_PUBLIC_FIREBASE_APP_ID: "app",
    });
    render(<MissingSettings names={readFirebaseSettings().missing} />);
    expect(screen.getByText("EXPO_PUBLIC_FIREBASE_PROJECT_ID")).toBeOnTheScreen();
});
