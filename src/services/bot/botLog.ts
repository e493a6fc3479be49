import { MILLISECONDS_PER_DAY } from '../../accounting/dates';
import {
  type BotLogRow,
  deleteBotLogRowsBefore,
  insertBotLogRow,
  selectBotLogRows,
  updateSentRowsToError,
} from '../../database/account/botLogQueries';
import {
  insertQueuedShare,
  type ShareState,
} from '../../database/account/shareQueueQueries';
import type { IncomingMessage } from '../../platform/incomingMessages';
import type { SqlWriter } from '../../platform/sqlite';
import type { AccountContext } from '../accountContext';
import type { Page } from '../page';
import {
  type Denial,
  type DenialReason,
  type Grant,
  RESULT_BY_REASON,
} from './authorization';
import type { Answer } from './composeAnswer';
import type { Keyword } from './keywords';

const LOG_RETENTION_MS = 90 * MILLISECONDS_PER_DAY;
const PAGE_ROW_COUNT = 50;

export const LOG_FILTERS = ['all', 'unanswered'] as const;
export type LogFilter = (typeof LOG_FILTERS)[number];

export interface BotLogEntry extends BotLogRow {
  keyword: Keyword;
  reason: DenialReason | null;
  /** Null if the entry has no PDF. */
  shareState: ShareState | null;
  /** The number that the chat is linked to now. */
  linkedNumber: string | null;
  /** How many of the firm's ledgers the owner has allowed or denied to the sender's number. */
  permissionCount: number;
}

type GrantedAnswer = Grant & Answer;

/** What the bot does about one message. */
export interface Decision {
  keyword: Keyword;
  mobileNumber: string | null;
  answers: GrantedAnswer[];
  denials: Denial[];
}

type MessageColumns = Omit<
  BotLogRow,
  'entryId' | 'companyId' | 'ledgerId' | 'ledgerName' | 'result' | 'reason'
>;

/** Prefers the ledger's name, because the sender can choose the chat's. */
export function getSenderLabel({ ledgerName, senderName }: BotLogRow): string {
  return ledgerName ?? senderName;
}

async function insertAnswer(
  writer: SqlWriter,
  columns: MessageColumns,
  { firm, party, attachment }: GrantedAnswer,
): Promise<void> {
  const entryId = await insertBotLogRow(writer, {
    ...columns,
    companyId: firm.companyId,
    ledgerId: party?.ledgerId ?? null,
    ledgerName: party?.name ?? null,
    result: 'sent',
    reason: null,
  });
  if (attachment) {
    const requestJson = JSON.stringify(attachment.request);
    await insertQueuedShare(
      writer,
      { ...attachment, entryId, requestJson },
      columns.timestamp,
    );
  }
}

/** Logs `decision` and queues its PDFs in one transaction. */
export function recordDecision(
  account: AccountContext,
  { id, app, chatId, senderName }: IncomingMessage,
  { keyword, mobileNumber, answers, denials }: Decision,
): Promise<void> {
  const timestamp = account.runtime.dependencies.clock.getTimestamp();
  const columns = {
    timestamp,
    messageId: id,
    app,
    chatId,
    senderName,
    mobileNumber,
    keyword,
  };
  return account.database.write(async writer => {
    for (const { reason, companyId = null } of denials) {
      await insertBotLogRow(writer, {
        ...columns,
        companyId,
        ledgerId: null,
        ledgerName: null,
        result: RESULT_BY_REASON[reason],
        reason,
      });
    }
    for (const answer of answers) {
      await insertAnswer(writer, columns, answer);
    }
    await deleteBotLogRowsBefore(writer, timestamp - LOG_RETENTION_MS);
  });
}

export function recordReplyFailure(
  account: AccountContext,
  messageId: string,
): Promise<void> {
  return account.database.write(writer =>
    updateSentRowsToError(
      writer,
      messageId,
      'replyFailed' satisfies DenialReason,
    ),
  );
}

/** Returns the newest entries first. */
export async function getBotLogPage(
  account: AccountContext,
  filter: LogFilter = 'all',
  cursor: number | null = null,
): Promise<Page<BotLogEntry, number>> {
  const rows = await account.database.read(reader =>
    selectBotLogRows<BotLogEntry>(reader, {
      isUnansweredOnly: filter === 'unanswered',
      beforeEntryId: cursor,
      limit: PAGE_ROW_COUNT,
    }),
  );
  return { rows, nextCursor: rows[PAGE_ROW_COUNT - 1]?.entryId ?? null };
}
