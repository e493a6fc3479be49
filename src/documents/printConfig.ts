/** The parts of a document that Print Config shows or hides, by their position on the page. */
export const PRINT_BLOCK_GROUPS = {
  header: ['qr', 'consignee', 'buyer', 'dispatch'],
  columns: ['hsn', 'gstRate', 'inclusiveRate', 'discount'],
  footer: [
    'amountInWords',
    'hsnAnalysis',
    'pan',
    'declaration',
    'bankDetails',
    'upiQr',
    'signature',
  ],
  other: ['ewayPage', 'narration'],
} as const;

export type PrintBlockGroup = keyof typeof PRINT_BLOCK_GROUPS;
export type PrintBlock = (typeof PRINT_BLOCK_GROUPS)[PrintBlockGroup][number];

export const PRINT_BLOCKS: PrintBlock[] =
  Object.values(PRINT_BLOCK_GROUPS).flat();

export const COPY_LABELS = [
  'Original for Recipient',
  'Duplicate for Transporter',
  'Triplicate for Supplier',
  'Extra Copy',
];

/** An unknown value is the empty string. */
export interface PaymentDetails {
  bankName: string;
  bankAccountNumber: string;
  bankIfsc: string;
  bankBranch: string;
  upiId: string;
}

/** Its payment details override the workbook's. */
export interface PrintConfig extends PaymentDetails {
  blocks: Record<PrintBlock, boolean>;
  copyCount: number;
  /** The title of a sales invoice. Empty selects the standard title. */
  title: string;
}

export const DEFAULT_PRINT_CONFIG: PrintConfig = {
  blocks: Object.fromEntries(
    PRINT_BLOCKS.map(block => [block, block !== 'narration']),
  ) as PrintConfig['blocks'],
  copyCount: 1,
  title: '',
  bankName: '',
  bankAccountNumber: '',
  bankIfsc: '',
  bankBranch: '',
  upiId: '',
};
