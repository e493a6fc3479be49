export const OUTSTANDING_TABLES: string[] = [];
