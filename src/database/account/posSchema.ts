export const POS_TABLES: string[] = [];
