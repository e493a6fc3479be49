import QRCode from 'qrcode';
import { convertHtmlToPdf } from '../../dev/chromium';
import {
  E_INVOICE,
  LOCAL_SALE,
  openDocumentCompany,
  QR_PAYLOAD,
} from '../documents/documentBooks';
import {
  changePrintConfig,
  renderDocumentHtml,
} from '../documents/documentText';
import { readPdfPages } from '../documents/pdfPages';

async function printInvoice(voucher, printConfig = {}) {
  const company = await openDocumentCompany([voucher]);
  await changePrintConfig(company, printConfig);
  const html = await renderDocumentHtml(company, {
    kind: 'voucher',
    voucherId: 'sale',
  });
  return readPdfPages(await convertHtmlToPdf(html));
}

it('acceptance check 6: with the QR hidden and 2 copies, the PDF has no QR block and two copies', async () => {
  const pages = await printInvoice(E_INVOICE, {
    copyCount: 2,
    blocks: { qr: false },
  });

  expect(pages).toEqual([
    {
      text: expect.stringContaining('Original for Recipient'),
      qrPayload: null,
    },
    {
      text: expect.stringContaining('Duplicate for Transporter'),
      qrPayload: null,
    },
    { text: expect.stringContaining('e-Way Bill Details'), qrPayload: null },
  ]);
  expect(pages.map(page => page.text).join()).not.toMatch(/IRN|Ack No/);
});

it('prints a QR of 950 characters that decodes to its payload', async () => {
  const [page] = await printInvoice(E_INVOICE, { blocks: { ewayPage: false } });

  expect(page.qrPayload).toHaveLength(950);
  expect(page.qrPayload).toBe(QR_PAYLOAD);
});

it('prints a QR that is stored as a PNG', async () => {
  const qrPayload = (await QRCode.toBuffer('signed invoice')).toString(
    'base64',
  );

  const [page] = await printInvoice({
    ...LOCAL_SALE,
    printDetails: { qrPayload },
  });

  expect(page.qrPayload).toBe('signed invoice');
});

it('prints a UPI QR for the amount of the invoice', async () => {
  const [page] = await printInvoice(
    { ...LOCAL_SALE, number: 'A&B/1' },
    { upiId: 'test@example' },
  );

  expect(page.qrPayload).toBe(
    'upi://pay?pa=test@example&pn=Test%20Traders&am=1180.00&cu=INR&tn=Invoice%20A%26B%2F1',
  );
});

it('repeats the title and the column headings on the next page of a long invoice', async () => {
  const items = Array.from({ length: 50 }, () => ({
    item: 'Bolt',
    quantity: 1,
    rate: 20,
  }));

  const pages = await printInvoice({ ...LOCAL_SALE, items });

  expect(pages[1].text).toContain('Original for Recipient');
  expect(pages[1].text).toContain('Description of Goods');
});
