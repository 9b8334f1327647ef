import { ROUTINE_KIND_NAMES } from "@/src/model/starterRoutine";

export const kinds = { ...ROUTINE_KIND_NAMES.en, note: "Note" };

export const potty = { pee: "Pee", poop: "Poop", accident: "Accident" };

export const journal = {
    all: "All",
    filter: "Filter by kind",
    find: "Search or jump to a date",
    closeFinder: "Close search",
    search: "Search",
    searchHint: "Notes, names",
    jump: "Jump to date",
    empty: "Nothing logged yet",
    emptyText: "Every tap on Today lands here, for the whole family to see.",
    start: "Log something",
    noMatch: "Nothing found",
    noMatchText: "Try another kind, word or date.",
    showAll: "Show everything",
};

export const event = {
    title: "Entry",
    edit: "Edit entry",
    kind: "Kind",
    details: "Details",
    note: "Note",
    noteHint: "Anything worth remembering?",
    loggedBy: "Logged by",
    earlier: "It was earlier",
    ended: "Ended",
    endDate: "End date",
    endTime: "End time",
    addEnd: "Add an end",
    removeEnd: "Remove the end",
    restored: "Restored from a backup",
    refused: "The server hasn't accepted this entry. It stays on this phone and in backups, and is tried again.",
    gone: "This entry is gone",
    goneText: "It was undone or deleted by whoever logged it.",
    deleting: {
        title: "Delete this entry?",
        message: "It's removed for the whole family, with its note and photo.",
        yes: "Delete",
    },
};
