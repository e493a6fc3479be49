export const VALUATION_TABLES: string[] = [];
