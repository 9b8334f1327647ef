/** Text limits count UTF-16 units, as `firestore.rules` does. */
export const LIMITS = {
    name: 40,
    breed: 60,
    note: 1000,
    label: 60,
    title: 100,
    dose: 60,
    microchip: 30,
    phone: 30,
    careNotes: 2000,
    minKg: 0.1,
    maxKg: 120,
    maxAmount: 1_000_000_000,
    /** The last millisecond of the year 9999: any clock is accepted, but every instant is a valid date. */
    maxInstant: 253_402_300_799_999,
    minPassword: 8,
    routineItems: 100,
    members: 11,
    inviteUses: 10,
    inviteDays: 7,
    liveInvites: 10,
    helpedSpaces: 20,
} as const;
