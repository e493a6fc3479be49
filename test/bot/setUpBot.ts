import { updateBotConfig } from '../../src/services/bot/botConfig';
import { getBotLogPage } from '../../src/services/bot/botLog';
import { createMessageTask } from '../../src/services/bot/messageTask';
import { buildBooks } from '../builders/buildBooks';
import { openTestCompany } from '../openTestCompany';

export const NUMBERS = {
  sharma: '+915550000001',
  verma: '+915550000002',
  /** On both Kapoor and Mehta. */
  salesman: '+915550000003',
  bank: '+915550000004',
  owner: '+915550000008',
  unknown: '+915550000009',
};

export const OPAQUE_CHAT_ID = '204817263540192@lid';

/** A line of Sharma's statement in the default books. */
export const SHARMA_BALANCE = 'Closing Balance: ₹1,200.00 Dr';

const LEDGERS = {
  Sharma: {
    group: 'Sundry Debtors',
    mobile: NUMBERS.sharma,
    openingBalance: 1000,
  },
  Verma: { group: 'Sundry Creditors', mobile: NUMBERS.verma },
  Kapoor: {
    group: 'Sundry Debtors',
    mobile: NUMBERS.salesman,
    openingBalance: 70,
  },
  Mehta: {
    group: 'Sundry Debtors',
    mobile: NUMBERS.salesman,
    openingBalance: 80,
  },
  Joshi: { group: 'Sundry Debtors', openingBalance: 90 },
  Bank: { group: 'Bank Accounts', mobile: NUMBERS.bank },
};

export function createSale(date, amount, party = 'Sharma') {
  return {
    date,
    type: 'sales',
    entries: { [party]: amount, Sales: -amount },
    items: [{ item: 'Bolt', quantity: 1, rate: amount }],
  };
}

export function createReceipt(date, amount) {
  return { date, type: 'receipt', entries: { Cash: amount, Sharma: -amount } };
}

/** By default, Sharma's closing balance is 1,200 Dr. */
export function buildBotBooks(journal = {}) {
  return buildBooks({
    vouchers: [createSale('2026-09-05', 500), createReceipt('2026-09-10', 300)],
    ...journal,
    ledgers: { ...LEDGERS, ...journal.ledgers },
  });
}

export function getChatId(mobileNumber) {
  return `${mobileNumber.slice(1)}@s.whatsapp.net`;
}

/** Turns the bot on for `company`. A `sender` is an E.164 number or the fields of a message. */
export async function startBot(company) {
  const { account, companyId } = company;
  const { runtime } = account;
  const { incomingMessages, clock, permissions } = runtime.dependencies;
  const runTask = createMessageTask(runtime);
  permissions.status.hasNotificationAccess = true;
  await updateBotConfig(account, {
    isEnabled: true,
    companyIds: [companyId],
    ownerNumbers: [NUMBERS.owner],
  });

  function queueMessage(sender, text) {
    clock.advanceTime(1);
    const fields =
      typeof sender === 'string' ? { chatId: getChatId(sender) } : sender;
    incomingMessages.receiveMessage({
      text,
      timestamp: clock.getTimestamp(),
      ...fields,
    });
  }

  return {
    ...runtime.dependencies,
    company,
    account,
    runtime,
    runTask,
    queueMessage,
    /** Returns the text of the reply, or null. */
    async requestReply(sender, text) {
      const earlierReplyCount = incomingMessages.sentReplies.length;
      queueMessage(sender, text);
      await runTask();
      return incomingMessages.sentReplies[earlierReplyCount]?.text ?? null;
    },
    getLog: async () => (await getBotLogPage(account)).rows,
  };
}

export async function setUpBot(journal = {}) {
  return startBot(await openTestCompany(buildBotBooks(journal)));
}

export async function enableAutoSend({ account, permissions }) {
  permissions.status.isAccessibilityEnabled = true;
  await updateBotConfig(account, { isAutoSendEnabled: true });
}

/** Grants the contacts permission, and returns the new contact's URI. */
export function addContact({ contacts, permissions }, name, numbers) {
  const uri = `content://com.android.contacts/contacts/${contacts.entries.length}`;
  permissions.status.canReadContacts = true;
  contacts.entries.push({ uri, name, numbers });
  return uri;
}
