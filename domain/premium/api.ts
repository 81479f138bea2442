export type PremiumApi = object;
