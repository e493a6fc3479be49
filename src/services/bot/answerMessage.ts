import {
  selectIsMessageLogged,
  selectReplyCount,
} from '../../database/account/botLogQueries';
import type { IncomingMessage } from '../../platform/incomingMessages';
import type { AccountContext } from '../accountContext';
import { recordChatTitle } from '../autoSend/chatTitles';
import { isSharingAllowed } from '../licence/cachedLicence';
import { logError } from '../logError';
import {
  type Authorization,
  authorizeRequest,
  denyRequest,
} from './authorization';
import { type BotConfig, getBotConfig } from './botConfig';
import { type Decision, recordDecision, recordReplyFailure } from './botLog';
import { type Answer, composeAnswer } from './composeAnswer';
import { findKeyword, type Keyword } from './keywords';
import { identifySender, isGroupChat } from './senderIdentity';

const RATE_LIMIT = { replyCount: 10, windowMs: 10 * 60 * 1000 };

const ANSWER_SEPARATOR = '\n\n──────────\n\n';

/** Counts by number, because one chat can appear under several chat ids. */
async function isRateLimited(
  account: AccountContext,
  mobileNumber: string,
): Promise<boolean> {
  const timestamp = account.runtime.dependencies.clock.getTimestamp();
  const replyCount = await account.database.read(reader =>
    selectReplyCount(
      reader,
      mobileNumber,
      timestamp - RATE_LIMIT.windowMs,
      timestamp,
    ),
  );
  return replyCount >= RATE_LIMIT.replyCount;
}

async function authorizeReply(
  account: AccountContext,
  config: BotConfig,
  mobileNumber: string | null,
  keyword: Keyword,
): Promise<Authorization> {
  if (!(await isSharingAllowed(account))) {
    return denyRequest('licenceEnded');
  }
  if (mobileNumber === null) {
    return denyRequest('hiddenNumber');
  }
  if (await isRateLimited(account, mobileNumber)) {
    return denyRequest('rateLimited');
  }
  return authorizeRequest(account, config, mobileNumber, keyword);
}

/** Never rejects: an error becomes a denial. */
async function decideReply(
  account: AccountContext,
  config: BotConfig,
  message: IncomingMessage,
  keyword: Keyword,
): Promise<Decision> {
  let mobileNumber: string | null = null;
  try {
    mobileNumber = await identifySender(account, message);
    if (mobileNumber !== null) {
      await recordChatTitle(account, message.senderName, mobileNumber);
    }
    const { grants, denials } = await authorizeReply(
      account,
      config,
      mobileNumber,
      keyword,
    );
    const answers = await Promise.all(
      grants.map(async grant => ({
        ...grant,
        ...(await composeAnswer(account, config, grant, keyword)),
      })),
    );
    return { keyword, mobileNumber, answers, denials };
  } catch (error) {
    logError('Bot reply composition', error);
    return {
      keyword,
      mobileNumber,
      answers: [],
      denials: [{ reason: 'unexpectedError' }],
    };
  }
}

/**
 * Calls `sendReply` at most once for each `message.id`, also across a restart: the log entry is
 * committed first, and a logged message is skipped. A message that is no keyword leaves no record.
 * Returns the answers that were sent.
 */
export async function answerMessage(
  account: AccountContext,
  message: IncomingMessage,
  sendReply: (text: string) => Promise<unknown>,
): Promise<Answer[]> {
  const config = await getBotConfig(account);
  const keyword = findKeyword(message.text, config.aliases);
  if (
    !config.isEnabled ||
    keyword === null ||
    isGroupChat(message.chatId) ||
    (await account.database.read(reader =>
      selectIsMessageLogged(reader, message.id),
    ))
  ) {
    return [];
  }
  const decision = await decideReply(account, config, message, keyword);
  await recordDecision(account, message, decision);
  if (decision.answers.length === 0) {
    return [];
  }
  try {
    await sendReply(
      decision.answers.map(answer => answer.text).join(ANSWER_SEPARATOR),
    );
    return decision.answers;
  } catch (error) {
    logError('Bot reply', error);
    await recordReplyFailure(account, message.id);
    return [];
  }
}
