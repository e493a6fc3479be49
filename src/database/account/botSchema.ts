export const BOT_TABLES: string[] = [];
