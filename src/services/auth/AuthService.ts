export type AuthUser = { id: string; email: string };

/** Sign-in methods reject with an `ApiError`. */
export type AuthService = {
  /** The first call of `listener` can take a minute on a poor connection. */
  onUserChange(listener: (user: AuthUser | null) => void): () => void;
  signInWithToken(customToken: string): Promise<void>;
  signInWithPassword(email: string, password: string): Promise<void>;
  /** Signs out if Firebase confirms that the session is revoked. Never rejects. */
  verifySession(): Promise<void>;
  signOut(): Promise<void>;
};
