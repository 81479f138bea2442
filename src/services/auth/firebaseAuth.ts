import { attemptAsync } from "es-toolkit";
import { FirebaseError } from "firebase/app";
import {
  type Auth,
  onAuthStateChanged,
  signInWithCustomToken,
  signInWithEmailAndPassword,
  signOut,
} from "firebase/auth";

import { ApiError, type ApiErrorReason } from "@/domain/api/ApiError";
import type { AuthService } from "@/services/auth/AuthService";

const ERROR_REASONS: Record<string, ApiErrorReason> = {
  "auth/invalid-credential": "invalid-credentials",
  "auth/invalid-email": "invalid-credentials",
  "auth/network-request-failed": "network",
  "auth/too-many-requests": "rate-limited",
  "auth/user-disabled": "invalid-credentials",
  "auth/user-not-found": "invalid-credentials",
  "auth/wrong-password": "invalid-credentials",
};

function throwApiError(error: unknown): never {
  const code = error instanceof FirebaseError ? error.code : "unknown";
  throw new ApiError(ERROR_REASONS[code] ?? "internal", `Sign-in failed with code ${code}`, {
    cause: error,
  });
}

export function createFirebaseAuth(auth: Auth): AuthService {
  return {
    onUserChange: (listener) =>
      onAuthStateChanged(auth, (user) =>
        listener(user?.email && user.emailVerified ? { id: user.uid, email: user.email } : null),
      ),
    async signInWithToken(customToken) {
      await signInWithCustomToken(auth, customToken).catch(throwApiError);
    },
    async signInWithPassword(email, password) {
      const { user } = await signInWithEmailAndPassword(auth, email, password).catch(throwApiError);
      if (user.emailVerified) return;
      // Registered through Firebase's public API, so the functions would refuse the session.
      await signOut(auth);
      throw new ApiError("invalid-credentials", "The address of the Auth user is not verified");
    },
    async verifySession() {
      // The SDK signs out when the refresh is refused, and keeps the session on a network failure.
      await attemptAsync(async () => auth.currentUser?.getIdToken(true));
    },
    signOut: () => signOut(auth),
  };
}
