import { PALETTE_IDS } from "../palettes";
import { themeFor } from "../themes";

/** As WCAG 2 defines them. */
function luminance(hex) {
    const [r, g, b] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(...pair) {
    const [dark, light] = pair.map(luminance).sort((a, b) => a - b);
    return (light + 0.05) / (dark + 0.05);
}

test("the measure gives the known values", () => {
    expect(contrast("#000000", "#FFFFFF")).toBe(21);
    expect(contrast("#777777", "#FFFFFF")).toBeCloseTo(4.48);
});

test.each(
    PALETTE_IDS.flatMap((id) => [
        [id, "light"],
        [id, "dark"],
    ]),
)("in %s, %s, every text colour has 4.5:1 on each of its grounds", (id, scheme) => {
    const { colors, kinds } = themeFor(id, scheme);
    const surfaces = [colors.ground, colors.card, colors.wash];
    const tints = [colors.tint, colors.dangerTint, colors.warningTint, ...Object.values(kinds).map(({ tint }) => tint)];
    const uses = [
        [colors.text, [...surfaces, ...tints]],
        [colors.muted, [...surfaces, ...tints]],
        [colors.accent, [...surfaces, colors.tint]],
        [colors.danger, [...surfaces, colors.dangerTint]],
        [colors.warning, [...surfaces, colors.warningTint]],
        [colors.onAccent, [colors.accent, colors.danger]],
        ...Object.values(kinds).map(({ ink, tint }) => [ink, [...surfaces, tint]]),
    ];
    expect(
        uses.flatMap(([ink, grounds]) =>
            grounds.filter((ground) => contrast(ink, ground) < 4.5).map((ground) => `${ink} on ${ground}`),
        ),
    ).toEqual([]);
});
