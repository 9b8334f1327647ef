import {
    EmailAuthProvider,
    createUserWithEmailAndPassword,
    deleteUser,
    onAuthStateChanged,
    reauthenticateWithCredential,
    sendPasswordResetEmail,
    signInWithEmailAndPassword,
    signOut,
    updateProfile,
    type Auth,
    type User,
} from "firebase/auth";
import { doc, getDoc, serverTimestamp, writeBatch } from "firebase/firestore/lite";
import { Failure, reasonOf } from "@/src/model/Failure";
import type { Accounts } from "@/src/services/Backend";
import type { FirebaseClients } from "./clients";
import { rethrow } from "./failures";

export async function signedInUser(auth: Auth): Promise<User> {
    await auth.authStateReady();
    if (!auth.currentUser) throw new Failure("signed-out");
    return auth.currentUser;
}

export function firebaseAccounts({ auth, lite }: FirebaseClients): Accounts {
    return {
        watch: (onChange) =>
            onAuthStateChanged(auth, (user) =>
                onChange(
                    user
                        ? { id: user.uid, email: user.email ?? "", displayName: user.displayName ?? undefined }
                        : undefined,
                ),
            ),

        async signUp(email, password) {
            await createUserWithEmailAndPassword(auth, email, password).catch(rethrow);
        },

        async signIn(email, password) {
            await signInWithEmailAndPassword(auth, email, password).catch(rethrow);
        },

        async sendPasswordReset(email, language) {
            auth.languageCode = language;
            try {
                await sendPasswordResetEmail(auth, email).catch(rethrow);
            } catch (error) {
                // The answer must not tell who has an account.
                if (reasonOf(error) !== "wrong-credentials") throw error;
            }
        },

        async confirmPassword(password) {
            const user = await signedInUser(auth);
            try {
                await reauthenticateWithCredential(
                    user,
                    EmailAuthProvider.credential(user.email ?? "", password),
                ).catch(rethrow);
            } catch (error) {
                throw reasonOf(error) === "wrong-credentials" ? new Failure("wrong-password", error) : error;
            }
        },

        async saveName(displayName, spaceIds) {
            const user = await signedInUser(auth);
            const profile = doc(lite, "users", user.uid);
            const batch = writeBatch(lite);
            if ((await getDoc(profile).catch(rethrow)).exists()) batch.update(profile, { displayName });
            else batch.set(profile, { displayName, email: user.email, createdAt: serverTimestamp() });
            for (const spaceId of spaceIds)
                batch.update(doc(lite, "spaces", spaceId, "members", user.uid), { displayName });
            await batch.commit().catch(rethrow);
            // Last, because a name on the account is what says that the rest was saved.
            await updateProfile(user, { displayName }).catch(rethrow);
        },

        signOut: () => signOut(auth).catch(rethrow),

        deleteUser: () => signedInUser(auth).then(deleteUser).catch(rethrow),
    };
}
