import { Mutex } from 'async-mutex';
import type { AccountContext } from '../accountContext';
import { type Firm, listFirms } from '../companies/firms';
import type { AppRuntime } from '../runtime';
import { getSession, getSessionAccountId } from '../session/storedSession';
import { getAliases, type Keyword, type KeywordAliases } from './keywords';

export interface BotConfig {
  isEnabled: boolean;
  /** Whether the owner has read that WhatsApp's terms restrict automated messages. */
  hasAcceptedNotice: boolean;
  companyIds: string[];
  /** E.164 numbers that may request company reports. */
  ownerNumbers: string[];
  disabledKeywords: Keyword[];
  aliases: KeywordAliases;
  isAutoSendEnabled: boolean;
  isBubbleEnabled: boolean;
}

export type BotConfigChange =
  Partial<BotConfig> | ((config: BotConfig) => Partial<BotConfig>);

const SETTING_NAME = 'botConfig';

const DEFAULT_BOT_CONFIG: BotConfig = {
  isEnabled: false,
  hasAcceptedNotice: false,
  companyIds: [],
  ownerNumbers: [],
  disabledKeywords: [],
  aliases: {},
  isAutoSendEnabled: false,
  isBubbleEnabled: false,
};

/** Keeps overlapping updates from overwriting each other, in storage and in the native flags. */
const configMutex = new Mutex();

export async function getBotConfig(
  account: AccountContext,
): Promise<BotConfig> {
  return {
    ...DEFAULT_BOT_CONFIG,
    ...(await account.settings.getValue<BotConfig>(SETTING_NAME)),
  };
}

/** Returns the downloaded firms that the bot answers for. */
export async function listServedFirms(
  account: AccountContext,
  { companyIds }: BotConfig,
): Promise<Firm[]> {
  const firms = await listFirms(account);
  return firms.filter(firm => companyIds.includes(firm.companyId));
}

/** Copies the open session's switches to the native services. In the demo, no real message is read. */
export function updateNativeFlags(runtime: AppRuntime): Promise<void> {
  const { incomingMessages, autoSend, bubble } = runtime.dependencies;
  return configMutex.runExclusive(async () => {
    const session = await getSession(runtime);
    const accountId = getSessionAccountId(session);
    const config =
      accountId === null
        ? DEFAULT_BOT_CONFIG
        : await getBotConfig(runtime.getAccount(accountId));
    const isSignedIn = session.status === 'signedIn';
    await incomingMessages.setEnabled(isSignedIn && config.isEnabled);
    await autoSend.setEnabled(isSignedIn && config.isAutoSendEnabled);
    await bubble.setEnabled(config.isBubbleEnabled);
  });
}

export async function updateBotConfig(
  account: AccountContext,
  change: BotConfigChange,
): Promise<void> {
  await configMutex.runExclusive(async () => {
    const config = await getBotConfig(account);
    await account.settings.setValue(SETTING_NAME, {
      ...config,
      ...(typeof change === 'function' ? change(config) : change),
    });
  });
  await updateNativeFlags(account.runtime);
}

/** Turns the bot on. If it serves no firm yet, it starts with `companyId`. */
export async function enableBot(
  account: AccountContext,
  companyId: string,
): Promise<void> {
  const firms = await listServedFirms(account, await getBotConfig(account));
  await updateBotConfig(account, config => ({
    isEnabled: true,
    hasAcceptedNotice: true,
    companyIds: firms.length > 0 ? config.companyIds : [companyId],
  }));
}

/** Returns a list of `BotConfig` with `item` in it once, or not at all. */
export function setMembership<Item>(
  items: Item[],
  item: Item,
  isMember: boolean,
): Item[] {
  const otherItems = items.filter(other => other !== item);
  return isMember ? [...otherItems, item] : otherItems;
}

/** Adds or removes `alias`. Validate a new one with `createAliasSchema`. */
export function setAlias(
  account: AccountContext,
  keyword: Keyword,
  alias: string,
  isAlias: boolean,
): Promise<void> {
  return updateBotConfig(account, ({ aliases }) => ({
    aliases: {
      ...aliases,
      [keyword]: setMembership(getAliases(keyword, aliases), alias, isAlias),
    },
  }));
}
