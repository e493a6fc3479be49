import type { MessagingApp } from '../../platform/messaging';
import type { SqlReader, SqlWriter } from '../../platform/sqlite';
import { joinConditions, selectRows, sql } from '../sqlFragment';

export type BotResult = 'sent' | 'unknownSender' | 'refused' | 'error';

export interface BotLogRow {
  entryId: number;
  timestamp: number;
  messageId: string;
  app: MessagingApp;
  chatId: string;
  senderName: string;
  mobileNumber: string | null;
  keyword: string;
  companyId: string | null;
  ledgerId: string | null;
  ledgerName: string | null;
  result: BotResult;
  reason: string | null;
}

export const BOT_LOG_COLUMNS = sql`entry_id AS entryId, timestamp, message_id AS messageId, app,
  chat_id AS chatId, sender_name AS senderName, mobile_number AS mobileNumber, keyword,
  company_id AS companyId, ledger_id AS ledgerId, ledger_name AS ledgerName, result, reason`;

interface BotLogRange {
  isUnansweredOnly: boolean;
  beforeEntryId: number | null;
  limit: number;
}

/** Returns the newest rows first. */
export function selectBotLogRows<Row extends BotLogRow>(
  reader: SqlReader,
  { isUnansweredOnly, beforeEntryId, limit }: BotLogRange,
): Promise<Row[]> {
  const isInRange = joinConditions([
    isUnansweredOnly && sql`result <> 'sent'`,
    beforeEntryId !== null && sql`entry_id < ${beforeEntryId}`,
  ]);
  return selectRows(
    reader,
    sql`SELECT ${BOT_LOG_COLUMNS}, state AS shareState,
      (SELECT link.mobile_number FROM chat_links AS link WHERE link.chat_id = bot_log.chat_id) AS linkedNumber,
      (SELECT count(*) FROM ledger_permissions AS permission
        WHERE permission.company_id = bot_log.company_id
          AND permission.mobile_number = bot_log.mobile_number) AS permissionCount
    FROM bot_log LEFT JOIN share_queue USING (entry_id)
    WHERE ${isInRange}
    ORDER BY entry_id DESC LIMIT ${limit}`,
  );
}

export async function selectIsMessageLogged(
  reader: SqlReader,
  messageId: string,
): Promise<boolean> {
  const rows = await selectRows(
    reader,
    sql`SELECT 1 FROM bot_log WHERE message_id = ${messageId}`,
  );
  return rows.length > 0;
}

export async function selectReplyCount(
  reader: SqlReader,
  mobileNumber: string,
  fromTimestamp: number,
  toTimestamp: number,
): Promise<number> {
  const [{ replyCount }] = await selectRows<{ replyCount: number }>(
    reader,
    sql`SELECT count(DISTINCT message_id) AS replyCount FROM bot_log
    WHERE timestamp BETWEEN ${fromTimestamp} AND ${toTimestamp}
      AND mobile_number = ${mobileNumber} AND result = 'sent'`,
  );
  return replyCount;
}

/** Returns the new row's `entryId`. */
export async function insertBotLogRow(
  writer: SqlWriter,
  row: Omit<BotLogRow, 'entryId'>,
): Promise<number> {
  await writer.execute(
    `INSERT INTO bot_log (timestamp, message_id, app, chat_id, sender_name, mobile_number, keyword,
       company_id, ledger_id, ledger_name, result, reason)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      row.timestamp,
      row.messageId,
      row.app,
      row.chatId,
      row.senderName,
      row.mobileNumber,
      row.keyword,
      row.companyId,
      row.ledgerId,
      row.ledgerName,
      row.result,
      row.reason,
    ],
  );
  const [{ entryId }] = await writer.query<{ entryId: number }>(
    'SELECT max(entry_id) AS entryId FROM bot_log',
  );
  return entryId;
}

/** Turns the message's `sent` rows into errors, and deletes their PDFs. */
export async function updateSentRowsToError(
  writer: SqlWriter,
  messageId: string,
  reason: string,
): Promise<void> {
  await writer.execute(
    'DELETE FROM share_queue WHERE entry_id IN (SELECT entry_id FROM bot_log WHERE message_id = ?)',
    [messageId],
  );
  await writer.execute(
    "UPDATE bot_log SET result = 'error', reason = ? WHERE message_id = ? AND result = 'sent'",
    [reason, messageId],
  );
}

/** Keeps each row whose PDF is still queued. */
export async function deleteBotLogRowsBefore(
  writer: SqlWriter,
  timestamp: number,
): Promise<void> {
  await writer.execute(
    `DELETE FROM share_queue WHERE state <> 'queued'
     AND entry_id IN (SELECT entry_id FROM bot_log WHERE timestamp < ?)`,
    [timestamp],
  );
  await writer.execute(
    'DELETE FROM bot_log WHERE timestamp < ? AND entry_id NOT IN (SELECT entry_id FROM share_queue)',
    [timestamp],
  );
}
