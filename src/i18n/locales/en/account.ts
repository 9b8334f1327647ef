export const account = {
    tagline: "Your puppy's day,\nshared with everyone who helps.",
    promises: {
        tap: "One tap to log, even with no signal",
        shared: "Family, walker and sitter on one page",
        vet: "Records and a report for the vet",
    },
    name: "Name",
    nameHint: "Shown beside what you log.",
    email: "Email",
    password: "Password",
    passwordHint: "At least {{min}} characters.",
    showTyped: "Show what I typed",
    hideTyped: "Hide what I typed",
    signUp: "Create account",
    signUpTitle: "Create your account",
    signIn: "Sign in",
    signInTitle: "Welcome back",
    haveAccount: "I already have an account",
    forgot: "Forgot your password?",
    reset: {
        title: "Forgotten password",
        text: "We'll email you a link to choose a new one.",
        send: "Send link",
        sentTitle: "Check your inbox",
        sent: "If {{email}} has an account, a link is on its way.",
    },
    signOut: "Sign out",
    signOutTitle: "Sign out now?",
    signOutUnsent_one:
        "{{count}} entry hasn't synced yet. It stays on this phone and is sent when you sign in here again.",
    signOutUnsent_other:
        "{{count}} entries haven't synced yet. They stay on this phone and are sent when you sign in here again.",
    signOutOffline: "You're offline, and you'll need a connection to sign in again.",
    start: {
        hello: "Hello, {{name}}",
        text: "Whose puppy are you looking after?",
        looking: "Looking for your family…",
        joinDetail: "Free, with an invite code",
        ownDetail: "One plan covers everyone who helps",
    },
};

export const deletion = {
    space: "Delete space",
    account: "Delete account",
    spaceText:
        "Your space's journal, routine, health records and photos are deleted for everyone in the family. This can't be undone.",
    accountText:
        "Your account is deleted for good. What you logged for other families stays with them, under your name.",
    backupTitle: "Keep a backup first",
    word: "DELETE",
    type: "Type {{word}} to confirm",
    billing: "Deleting doesn't cancel a subscription. The store goes on billing until you cancel it there.",
    spaceDone: "The space has been deleted.",
    accountDone: "Your account has been deleted.",
};
