export type GuideServices = Record<string, never>;
