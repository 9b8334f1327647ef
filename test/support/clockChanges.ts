/** Days on which a zone's clocks changed: forward, back, by half an hour, at midnight. Then the two furthest zones. */
export const CLOCK_CHANGES = [
    ["America/New_York", "2026-03-08"],
    ["America/New_York", "2026-11-01"],
    ["Europe/Berlin", "2026-03-29"],
    ["Europe/Berlin", "2026-10-25"],
    ["Australia/Lord_Howe", "2026-04-05"],
    ["America/Santiago", "2026-04-04"],
    ["America/Santiago", "2026-09-06"],
    ["Pacific/Kiritimati", "2026-07-24"],
    ["Pacific/Pago_Pago", "2026-07-24"],
];
