export type InstacartServices = Record<string, never>;
