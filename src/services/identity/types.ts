export type IdentityServices = Record<string, never>;
