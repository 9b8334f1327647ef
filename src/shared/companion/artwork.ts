// Pip as plain paths on a 200 × 200 canvas. The app draws them with react-native-svg, and the icon script with sharp.

export type Mood = "greeting" | "curious" | "pleased" | "proud" | "asleep";

export interface Shape {
    d: string;
    fill: string;
    stroke?: string;
    strokeWidth?: number;
}

export const COAT = {
    fur: "#EFB26B",
    shade: "#DE9A50",
    ear: "#A9642E",
    cream: "#FFF5E6",
    dark: "#3A2519",
    glint: "#FFFFFF",
    tongue: "#F27F8C",
    blush: "#F59A7C",
    gold: "#F2B01E",
};

function blob(fill: string, d: string): Shape {
    return { d, fill };
}

function oval(fill: string, x: number, y: number, rx: number, ry: number = rx): Shape {
    return blob(fill, `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`);
}

function line(stroke: string, strokeWidth: number, d: string): Shape {
    return { d, fill: "none", stroke, strokeWidth };
}

function sparkle(x: number, y: number, r: number): Shape {
    return blob(
        COAT.gold,
        `M${x} ${y - r}q1 ${r - 1} ${r} ${r}q${1 - r} 1 ${-r} ${r}q-1 ${1 - r} ${-r} ${-r}q${r - 1} -1 ${r} ${-r}Z`,
    );
}

const OPEN_EYES = [78, 122].flatMap((x) => [
    oval(COAT.dark, x, 77, 7.5, 8.5),
    oval(COAT.glint, x + 2.4, 73.6, 2.8),
    oval(COAT.glint, x - 2.6, 80.4, 1.3),
]);
const SMILING_EYES = [line(COAT.dark, 4, "M70 80q8-12 16 0M114 80q8-12 16 0")];
const CLOSED_EYES = [line(COAT.dark, 3.5, "M70 78q8 8 16 0M114 78q8 8 16 0")];

const SMILE = [line(COAT.dark, 2.6, "M100 98v5M86 102q7 9 14 1q7 8 14-1")];
const LAUGH = [
    blob(COAT.dark, "M89 105q6 3 11-2q5 5 11 2q-2 13-11 13t-11-13Z"),
    blob(COAT.tongue, "M93.5 111q6.5-4 13 0v5a6.5 6.5 0 0 1-13 0Z"),
    ...SMILE,
];

const FACES: Record<Mood, Shape[]> = {
    greeting: [...OPEN_EYES, ...LAUGH],
    curious: [...OPEN_EYES, ...SMILE],
    pleased: [...SMILING_EYES, ...LAUGH],
    proud: [...SMILING_EYES, ...SMILE],
    asleep: [...CLOSED_EYES, ...SMILE],
};

export const TAIL: Shape[] = [
    blob(COAT.ear, "M134 172c24 2 42-14 39-42c-1-6-8-6-10-1c-4 14-13 24-31 25Z"),
    blob(COAT.cream, "M172.6 143q1.2-6 .4-13c-1-6-8-6-10-1q-1.5 5-4 9.5q6 6 13.6 4.5Z"),
];

export function bandana(accent: string): Shape[] {
    return [
        blob(accent, "M65 116h70q2 5-2 10q-12 19-30 29q-3 2-6 0q-18-10-30-29q-4-5-2-10Z"),
        oval(COAT.cream, 100, 144, 2.6),
        oval(COAT.cream, 88, 135, 2),
        oval(COAT.cream, 112, 135, 2),
    ];
}

export function body(accent: string): Shape[] {
    return [
        oval(COAT.shade, 68, 168, 19, 20),
        oval(COAT.shade, 132, 168, 19, 20),
        oval(COAT.fur, 56, 183, 15, 8),
        oval(COAT.fur, 144, 183, 15, 8),
        blob(COAT.fur, "M72 186c-7-28-6-52 2-72h52c8 20 9 44 2 72Z"),
        blob(COAT.cream, "M84 130h32c2 18-4 32-16 39c-12-7-18-21-16-39Z"),
        line(COAT.shade, 2.5, "M100 171v14"),
        oval(COAT.shade, 85, 186, 15, 9.5),
        oval(COAT.shade, 115, 186, 15, 9.5),
        oval(COAT.cream, 85, 185.5, 13.5, 8),
        oval(COAT.cream, 115, 185.5, 13.5, 8),
        line(COAT.shade, 1.8, "M81 187v5M89 187v5M111 187v5M119 187v5"),
        ...bandana(accent),
    ];
}

export function head(mood: Mood): Shape[] {
    return [
        blob(COAT.fur, "M100 27c33 0 52 22 54 53c2 31-22 47-54 47s-56-16-54-47c2-31 21-53 54-53Z"),
        blob(COAT.fur, "M90 30q2-11 12-13q-3 5-1 9q4-6 11-5q-4 4-3 9Z"),
        oval(COAT.shade, 124, 75, 17, 19),
        blob(
            COAT.cream,
            "M100 40c5 0 6 12 6 24c0 18 22 21 22 40c0 15-14 23-28 23s-28-8-28-23c0-19 22-22 22-40c0-12 1-24 6-24Z",
        ),
        oval(COAT.blush, 65, 96, 7.5, 5),
        oval(COAT.blush, 135, 96, 7.5, 5),
        line(COAT.ear, 3, "M73 61q5-4 10-2M117 59q5-2 10 2"),
        blob(COAT.ear, "M72 34c-20-9-42 8-49 39c-4 19 3 36 16 34c14-2 16-22 19-37c3-14 17-27 14-36Z"),
        blob(COAT.ear, "M128 34c20-9 42 8 49 39c4 19-3 36-16 34c-14-2-16-22-19-37c-3-14-17-27-14-36Z"),
        ...FACES[mood],
        blob(COAT.dark, "M100 86c7 0 11 2 11 5c0 5-7 9-11 9s-11-4-11-9c0-3 4-5 11-5Z"),
        oval(COAT.glint, 96.5, 89.5, 3, 1.3),
    ];
}

/** What floats around Pip. */
export function trimmings(mood: Mood, accent: string): Shape[] {
    if (mood === "asleep") return [line(accent, 3, "M156 26h9l-9 11h9M172 8h13l-13 15h13")];
    if (mood === "proud") return [sparkle(26, 28, 13), sparkle(172, 20, 10), sparkle(22, 134, 9)];
    if (mood === "pleased") return [blob(COAT.tongue, "M172 38c-20-12-14-30 0-21c14-9 20 9 0 21Z")];
    return [];
}
