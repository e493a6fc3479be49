export const PARTY_TABLES: string[] = [];
