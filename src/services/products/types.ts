export type ProductServices = Record<string, never>;
