import {
  buildDocumentBooks,
  LOCAL_SALE,
  openDocumentCompany,
} from '../../../test/documents/documentBooks';
import { changePrintConfig } from '../../../test/documents/documentText';
import { createFakeDependencies } from '../../../test/fakes/dependencies';
import { createFakeMessaging } from '../../../test/fakes/messaging';
import { importTestCompany } from '../../../test/openTestCompany';
import { endTrial } from '../../../test/signInTestUser';
import { DEMO_ACCOUNT_ID } from '../accountContext';
import { buildDocument } from '../documents/buildDocument';
import { createRuntime } from '../runtime';
import { setPreferredMessagingApp } from './messagingApp';
import { openEmptyChat, sendDocument, sendMessage } from './sendToChat';
import { printDocument, sharePdf, shareReport } from './shareDocument';

const RECIPIENT = { name: 'Sharma', mobileNumber: '+919876543210' };
const MILLISECONDS_PER_HOUR = 3_600_000;

function createTable(rowCount) {
  return {
    title: 'Day Book',
    subtitles: ['5-Apr-26'],
    columns: [{ heading: 'Particulars', isNumeric: false }],
    rows: Array.from({ length: rowCount }, () => ({ cells: ['Sharma'] })),
    totalRows: [],
  };
}

/** Returns the fakes and an invoice that is configured for two copies. */
async function prepareInvoice(company) {
  await changePrintConfig(company, { copyCount: 2 });
  const document = await buildDocument(company, {
    kind: 'partyVouchers',
    ledgerId: 'Sharma',
    voucherIds: ['sale'],
  });
  return {
    ...company.account.runtime.dependencies,
    company,
    account: company.account,
    document,
  };
}

async function setUpSharing(installedApps = ['whatsapp']) {
  return prepareInvoice(
    await openDocumentCompany(
      [LOCAL_SALE],
      {},
      { messaging: createFakeMessaging(installedApps) },
    ),
  );
}

async function setUpDemo() {
  const account = createRuntime(createFakeDependencies()).getAccount(
    DEMO_ACCOUNT_ID,
  );
  return prepareInvoice(
    await importTestCompany(account, buildDocumentBooks([LOCAL_SALE])),
  );
}

it('prints the configured copies', async () => {
  const { account, document, printer } = await setUpSharing();

  await printDocument(account, document);

  expect(printer.printJobs).toEqual([
    {
      jobName: 'Invoice-142-Sharma',
      html: expect.stringContaining('Duplicate'),
    },
  ]);
});

it('shares a PDF with the configured copies', async () => {
  const { account, document, shareSheet } = await setUpSharing();

  await sharePdf(account, document);

  expect(shareSheet.shares).toMatchObject([
    {
      file: {
        fileName: 'Invoice-142-Sharma.pdf',
        content: expect.stringContaining('Duplicate'),
      },
    },
  ]);
});

it("opens the party's chat with the PDF and the message", async () => {
  const { account, document, messaging } = await setUpSharing();

  await sendDocument(account, document, RECIPIENT);

  expect(messaging.openedChats).toMatchObject([
    {
      target: {
        app: 'whatsapp',
        mobileNumber: '+919876543210',
        autoSendTitles: ['Sharma'],
      },
      file: { fileName: 'Invoice-142-Sharma.pdf' },
      message: document.message,
    },
  ]);
});

it('sends a chat only the original copy', async () => {
  const { account, document, messaging } = await setUpSharing();

  await sendDocument(account, document, RECIPIENT);

  expect(messaging.openedChats[0].file.content).not.toContain('Duplicate');
});

it.each([
  [
    'the chosen app',
    ['whatsapp', 'whatsappBusiness'],
    undefined,
    'whatsappBusiness',
  ],
  [
    'the other app once the chosen one is uninstalled',
    ['whatsapp'],
    undefined,
    'whatsapp',
  ],
  [
    "the recipient's own app",
    ['whatsapp', 'whatsappBusiness'],
    'whatsapp',
    'whatsapp',
  ],
])('sends through %s', async (_, installedApps, app, expected) => {
  const { account, messaging } = await setUpSharing(installedApps);
  await setPreferredMessagingApp(account, 'whatsappBusiness');

  await sendMessage(account, 'Hello', { ...RECIPIENT, app });

  expect(messaging.openedChats[0].target.app).toBe(expected);
});

it('opens the share sheet for a document if WhatsApp is not installed', async () => {
  const { account, document, shareSheet } = await setUpSharing([]);

  await sendDocument(account, document, RECIPIENT);

  expect(shareSheet.shares).toMatchObject([
    { file: { fileName: document.fileName }, message: document.message },
  ]);
});

it('opens the web link for a message if WhatsApp is not installed', async () => {
  const { account, urlOpener } = await setUpSharing([]);

  await sendMessage(account, 'A & B', RECIPIENT);

  expect(urlOpener.openedUrls).toEqual([
    'https://wa.me/919876543210?text=A%20%26%20B',
  ]);
});

it('keeps Auto-send out of an empty chat', async () => {
  const { account, messaging } = await setUpSharing();

  await openEmptyChat(account, RECIPIENT);

  expect(messaging.openedChats[0].target.autoSendTitles).toBeNull();
});

it('contacts nobody in the demo', async () => {
  const { account, document, messaging, shareSheet, urlOpener } =
    await setUpDemo();

  const outcomes = [
    await sendDocument(account, document, RECIPIENT),
    await sendMessage(account, 'Hello', RECIPIENT),
    await openEmptyChat(account, RECIPIENT),
  ];

  expect(outcomes).toEqual(['demo', 'demo', 'demo']);
  expect([
    ...messaging.openedChats,
    ...shareSheet.shares,
    ...urlOpener.openedUrls,
  ]).toEqual([]);
});

it('marks a PDF from the demo as a sample', async () => {
  const { account, document, shareSheet } = await setUpDemo();

  await sharePdf(account, document);

  expect(shareSheet.shares[0].file.content).toContain('SAMPLE');
});

it.each([
  ['Share PDF', ({ account, document }) => sharePdf(account, document)],
  [
    'a report as PDF',
    ({ company }) => shareReport(company, createTable(1), 'pdf'),
  ],
  [
    'a report as CSV',
    ({ company }) => shareReport(company, createTable(1), 'csv'),
  ],
  [
    'Send PDF',
    ({ account, document }) => sendDocument(account, document, RECIPIENT),
  ],
  ['Send message', ({ account }) => sendMessage(account, 'Hello', RECIPIENT)],
])('refuses %s after the trial', async (_, runAction) => {
  const context = await setUpSharing();
  await endTrial(context.account.runtime);

  await expect(runAction(context)).rejects.toMatchObject({
    code: 'sharingDisabled',
  });
});

it.each([
  [23, ['Invoice-142-Sharma.pdf', 'Day-Book-5-Apr-26.csv']],
  [25, ['Day-Book-5-Apr-26.csv']],
])(
  'keeps only the files of the last day when sharing %i hours later',
  async (hourCount, expected) => {
    const { account, company, document, clock, fileCache } =
      await setUpSharing();
    await sharePdf(account, document);
    clock.advanceTime(hourCount * MILLISECONDS_PER_HOUR);

    await shareReport(company, createTable(1), 'csv');

    expect([...fileCache.files].map(file => file.fileName)).toEqual(expected);
  },
);

it.each([
  ['pdf', 10_000],
  ['csv', 10_001],
])('shares a %s of %i rows', async (format, rowCount) => {
  const { company, shareSheet } = await setUpSharing();

  await shareReport(company, createTable(rowCount), format);

  expect(shareSheet.shares[0].file.content.match(/Sharma/g)).toHaveLength(
    rowCount,
  );
});

it('refuses a PDF of more than 10,000 rows and suggests a shorter period', async () => {
  const { company } = await setUpSharing();

  await expect(
    shareReport(company, createTable(10_001), 'pdf'),
  ).rejects.toThrow(
    'This has 10,001 rows and a PDF holds 10,000. Choose a shorter period',
  );
});
