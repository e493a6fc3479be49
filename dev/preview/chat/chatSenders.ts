import { getBotConfig } from '../../../src/services/bot/botConfig';
import type { CompanyContext } from '../../../src/services/companyContext';
import { getAllLedgers } from '../../../src/services/masters/ledgerMasters';

export interface ChatSender {
  kind: 'Party' | 'Owner' | 'Unknown';
  name: string;
  chatId: string;
}

const UNKNOWN_SENDERS: ChatSender[] = [
  {
    kind: 'Unknown',
    name: '+91 55599 00002',
    chatId: '915559900002@s.whatsapp.net',
  },
  { kind: 'Unknown', name: 'Ramesh Bhai', chatId: '204817263540192@lid' },
];

function createSender(
  kind: ChatSender['kind'],
  name: string,
  mobileNumber: string,
): ChatSender {
  return { kind, name, chatId: `${mobileNumber.slice(1)}@s.whatsapp.net` };
}

export async function listChatSenders(
  company: CompanyContext,
): Promise<ChatSender[]> {
  const { ownerNumbers } = await getBotConfig(company.account);
  const parties = await getAllLedgers(company, {
    searchText: '',
    partiesOnly: true,
  });
  return [
    ...ownerNumbers.map(number => createSender('Owner', number, number)),
    ...UNKNOWN_SENDERS,
    ...parties
      .filter(party => party.mobileNumbers.length > 0)
      .map(party => createSender('Party', party.name, party.mobileNumbers[0])),
  ];
}
