import { writeFile } from 'node:fs/promises';
import { type Command, InvalidArgumentError } from 'commander';
import { createI18n } from '../../../src/i18n/createI18n';
import type { AccountContext } from '../../../src/services/accountContext';
import { updateBotConfig } from '../../../src/services/bot/botConfig';
import { getBotLogPage } from '../../../src/services/bot/botLog';
import { createMessageTask } from '../../../src/services/bot/messageTask';
import type { CompanyContext } from '../../../src/services/companyContext';
import { createMobileNumberSchema } from '../../../src/services/contacts/mobileNumberSchema';
import { signIn } from '../../../src/services/session/signIn';
import { buildQueuedDocument } from '../../../src/services/shareQueue/queuedDocument';
import {
  listQueuedShares,
  type QueuedShare,
} from '../../../src/services/shareQueue/shareQueue';
import { createFakeIncomingMessages } from '../../../test/fakes/incomingMessages';
import { createFakeSignIn, TEST_USER } from '../../../test/fakes/signIn';
import { convertHtmlToPdf } from '../../chromium';
import { createWorkbookCommand } from '../workbookCommand';

interface BotOptions {
  chatId: string;
  text: string;
  owner?: string[];
  output?: string;
}

const incomingMessages = createFakeIncomingMessages();
const signInProvider = createFakeSignIn();

function appendOwnerNumber(
  text: string,
  ownerNumbers: string[] = [],
): string[] {
  try {
    const { mobileNumber } = createMobileNumberSchema(
      createI18n(['en']),
    ).validateSync({ mobileNumber: text });
    return [...ownerNumbers, mobileNumber];
  } catch (error) {
    throw new InvalidArgumentError((error as Error).message);
  }
}

async function writeSharePdf(
  account: AccountContext,
  share: QueuedShare,
  outputPath: string,
): Promise<void> {
  const document = await buildQueuedDocument(account, share);
  if (!document) {
    throw new Error(`The queued PDF "${share.fileName}" was withheld`);
  }
  await writeFile(
    outputPath,
    await convertHtmlToPdf(await document.renderHtml('original')),
  );
}

/** `result` is the log's, or null for a message that is not logged. */
async function runBot(
  { account, companyId }: CompanyContext,
  { chatId, text, owner = [], output }: BotOptions,
): Promise<object> {
  const { runtime } = account;
  // The bot serves only a signed-in account with a licence.
  signInProvider.user = { ...TEST_USER, id: account.accountId };
  await signIn(runtime);
  await updateBotConfig(account, {
    isEnabled: true,
    companyIds: [companyId],
    ownerNumbers: owner,
  });

  incomingMessages.receiveMessage({
    chatId,
    text,
    timestamp: runtime.dependencies.clock.getTimestamp(),
  });
  await createMessageTask(runtime)();

  const [entry] = (await getBotLogPage(account)).rows;
  const [share] = await listQueuedShares(account);
  if (share && output) {
    await writeSharePdf(account, share, output);
  }
  return {
    result: entry?.result ?? null,
    replyText: incomingMessages.sentReplies[0]?.text ?? null,
    reason: entry?.reason ?? null,
    fileName: share?.fileName ?? null,
  };
}

export function createBotCommand(): Command {
  return createWorkbookCommand(
    'bot',
    'pass one WhatsApp message to the bot',
    runBot,
    { incomingMessages, signIn: signInProvider },
  )
    .requiredOption(
      '--chat-id <id>',
      'the chat id, such as 919876543210@s.whatsapp.net',
    )
    .requiredOption('--text <text>', 'the text of the message')
    .option(
      '--owner <number>',
      'an owner number, repeatable',
      appendOwnerNumber,
    )
    .option(
      '--output <file>',
      'the path of the PDF to write, if the bot queues one',
    );
}
