import type { Paise } from '@lekhapal/workbook';
import QRCode from 'qrcode';
import { PAISE_PER_RUPEE } from '../accounting/money';
import { getPaymentDetails, type PrintContext } from './printContext';

/** Has neither field if the payload is not usable. */
export interface QrView {
  svg?: string;
  pngBase64?: string;
}

export interface UpiView extends QrView {
  upiId: string;
}

const PNG_BASE64_PREFIX = 'iVBOR';

/** A signed payload is ASCII, and the largest QR code holds 2,953 bytes. */
const ENCODABLE_PAYLOAD_PATTERN = /^[ -~\t\r\n]{1,2953}$/;

/** `svg` is not escaped: it holds the library's paths and no input text. */
export const QR_PARTIAL = `{{{svg}}}{{^svg}}
  {{#pngBase64}}<img alt="QR code" src="data:image/png;base64,{{pngBase64}}">{{/pngBase64}}
  {{^pngBase64}}<p class="note">QR data is not readable</p>{{/pngBase64}}
{{/svg}}`;

export const UPI_PARTIAL = `<div class="upi">{{>qr}}<p class="small">Scan to pay by UPI</p><p class="small bold">{{upiId}}</p></div>`;

/**
 * The lowest error correction level has the largest modules, which scan best from paper. Scanners
 * read every mask, and scoring all eight takes ten times as long as the rest of the encoding.
 * On signed and UPI payloads, mask 2 scores within a tenth of the best one on average.
 * A single segment skips the search for the shortest mix of modes, which saves few bytes on base64.
 */
function renderQrSvg(payload: string): Promise<string> {
  return QRCode.toString([{ data: payload }], {
    type: 'svg',
    errorCorrectionLevel: 'L',
    maskPattern: 2,
  });
}

/** Some companies store a picture of the QR code in place of its payload. */
export async function buildEInvoiceQr(payload: string): Promise<QrView> {
  if (payload.startsWith(PNG_BASE64_PREFIX)) {
    return { pngBase64: payload.replace(/\s/g, '') };
  }
  return ENCODABLE_PAYLOAD_PATTERN.test(payload)
    ? { svg: await renderQrSvg(payload) }
    : {};
}

/** Returns null if the company has no UPI id or nothing is payable. */
export async function buildUpiView(
  context: PrintContext,
  amount: Paise,
  note: string,
): Promise<UpiView | null> {
  const { upiId } = getPaymentDetails(context);
  if (!upiId || amount <= 0 || !context.config.blocks.upiQr) {
    return null;
  }
  const parameters = {
    pa: upiId,
    pn: context.company.name,
    am: (amount / PAISE_PER_RUPEE).toFixed(2),
    cu: 'INR',
    tn: note,
  };
  const query = Object.entries(parameters)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
  // "@" is valid in a query, and payment apps expect it unescaped in the payee's address.
  return {
    upiId,
    svg: await renderQrSvg(`upi://pay?${query.replace('%40', '@')}`),
  };
}
