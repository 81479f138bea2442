import type { AuthUser } from "@/services/auth/AuthService";

export const AUTH_USER: AuthUser = { id: "user-1", email: "angler@example.test" };

/** Both sign-in methods sign in as `AUTH_USER`. */
export function createFakeAuth(initialUser: AuthUser | null) {
  const listeners = new Set<(user: AuthUser | null) => void>();
  let currentUser = initialUser;

  async function setUser(user: AuthUser | null) {
    currentUser = user;
    listeners.forEach((listener) => listener(user && { ...user }));
  }

  return {
    setUser,
    onUserChange(listener) {
      listeners.add(listener);
      listener(currentUser && { ...currentUser });
      return () => void listeners.delete(listener);
    },
    signInWithToken: jest.fn(() => setUser(AUTH_USER)),
    signInWithPassword: jest.fn(() => setUser(AUTH_USER)),
    verifySession: jest.fn(async () => undefined),
    signOut: jest.fn(() => setUser(null)),
  };
}
