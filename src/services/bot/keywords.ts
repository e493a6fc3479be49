/** The first phrase of each keyword is its name. The others are its default aliases. */
const PARTY_PHRASES = {
  statement: [
    'statement',
    'ledger',
    'khata',
    'hisab',
    'hisaab',
    'हिसाब',
    'खाता',
    'स्टेटमेंट',
    'लेजर',
  ],
  outstanding: [
    'outstanding',
    'balance',
    'baki',
    'baaki',
    'bakaya',
    'बकाया',
    'बाकी',
    'बैलेंस',
  ],
  bill: ['bill', 'invoice', 'last bill', 'बिल'],
  allBills: [
    'all bills',
    'bills',
    'invoices',
    'sab bill',
    'सभी बिल',
    'सारे बिल',
  ],
  receipt: ['receipt', 'rasid', 'raseed', 'रसीद'],
  receipts: ['receipts', 'all receipts', 'रसीदें', 'सभी रसीदें'],
  confirmation: ['confirmation', 'पुष्टि', 'कन्फर्मेशन'],
  statementLastYear: [
    'statement last year',
    'last year statement',
    'ledger last year',
    'पिछले साल का हिसाब',
  ],
  confirmationLastYear: [
    'confirmation last year',
    'last year confirmation',
    'पिछले साल की पुष्टि',
  ],
  items: ['items', 'saman', 'सामान', 'आइटम'],
};

const OWNER_PHRASES = {
  balanceSheet: ['balance sheet', 'बैलेंस शीट'],
  profitAndLoss: ['profit and loss', 'P&L', 'profit & loss', 'pnl', 'लाभ हानि'],
  trialBalance: ['trial balance', 'ट्रायल बैलेंस'],
  receivables: ['receivables', 'receivable', 'लेनदारी'],
  payables: ['payables', 'payable', 'देनदारी'],
  dayBook: ['day book', 'डे बुक'],
  sales: ['sales', 'bikri', 'बिक्री'],
  purchases: ['purchases', 'purchase', 'kharid', 'खरीद'],
  cash: ['cash', 'rokad', 'नकद', 'रोकड़'],
  stock: ['stock', 'स्टॉक'],
};

const PHRASES = {
  ...PARTY_PHRASES,
  ...OWNER_PHRASES,
  help: ['help', 'menu', 'madad', 'मदद'],
};

export type PartyKeyword = keyof typeof PARTY_PHRASES;
export type OwnerKeyword = keyof typeof OWNER_PHRASES;
export type Keyword = keyof typeof PHRASES;

/** A keyword's entry replaces its default aliases. */
export type KeywordAliases = Partial<Record<Keyword, string[]>>;

export const PARTY_KEYWORDS = Object.keys(PARTY_PHRASES) as PartyKeyword[];
export const OWNER_KEYWORDS = Object.keys(OWNER_PHRASES) as OwnerKeyword[];
const KEYWORDS = Object.keys(PHRASES) as Keyword[];

/** Format characters such as bidirectional marks, skin tones, and the nukta, which many typists omit. */
const IGNORED_CHARACTERS = /\p{Cf}|\ufe0f|\u093c|[\u{1f3fb}-\u{1f3ff}]/gu;

/** Of the emoji, only folded hands are ignored: WhatsApp shows a photo captioned "bill" as `📷 bill`. */
const WORD_SEPARATOR = /[\s\p{P}~`|🙏]+/u;

const COURTESY_WORDS = new Set(
  `please pls plz kindly send sir madam ji bhejo bhejiye bhejna
   कृपया प्लीज सर जी भेजो भेजिए भेजिये भेजें भेजना`.split(/\s+/),
);

export function isOwnerKeyword(keyword: Keyword): keyword is OwnerKeyword {
  return keyword in OWNER_PHRASES;
}

export function getKeywordName(keyword: Keyword): string {
  return PHRASES[keyword][0];
}

export function getAliases(
  keyword: Keyword,
  aliases: KeywordAliases,
): string[] {
  return aliases[keyword] ?? PHRASES[keyword].slice(1);
}

/** Removes case, spacing, punctuation and courtesy words. */
export function normalizePhrase(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .split(WORD_SEPARATOR)
    .filter(word => !COURTESY_WORDS.has(word))
    .join('');
}

/** Returns null unless the whole of `text` is a keyword's name or one of its aliases. */
export function findKeyword(
  text: string,
  aliases: KeywordAliases,
): Keyword | null {
  const normalizedText = normalizePhrase(text);
  return (
    KEYWORDS.find(keyword =>
      [getKeywordName(keyword), ...getAliases(keyword, aliases)].some(
        phrase => normalizePhrase(phrase) === normalizedText,
      ),
    ) ?? null
  );
}
