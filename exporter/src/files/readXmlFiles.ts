import { open } from 'node:fs/promises';
import type { EpochDay } from '@lekhapal/workbook';
import { computeDigest } from '../digest';
import { ExportError, getErrorCode } from '../exportError';
import { createMasterHandlers, createMasterRecords } from '../records/masters';
import type { CompanyRecords } from '../records/types';
import { parseVoucher } from '../records/voucher';
import {
  createLocatedError,
  getLocation,
  getText,
  type XmlElement,
} from '../xml/element';
import { type ElementHandlers, readElements } from '../xml/readElements';
import {
  type CompanyMentions,
  createCompanyHandlers,
  resolveCompany,
} from './companyMentions';
import { VoucherStore } from './voucherStore';

interface XmlFilesOptions {
  paths: string[];
  companyName?: string;
  booksFrom: EpochDay;
  reportProgress(message: string): void;
  reportWarning(message: string): void;
}

const VOUCHERS_PER_PROGRESS_LINE = 5000;

/** A response saved straight from Tally's port is UTF-16LE with no byte order mark. */
const UTF_16_FIRST_CHARACTER = Buffer.from('<', 'utf16le');

export async function readXmlFile(
  path: string,
  handlers: ElementHandlers,
): Promise<void> {
  try {
    const file = await open(path);
    const { buffer } = await file.read({
      buffer: Buffer.alloc(UTF_16_FIRST_CHARACTER.length),
      position: 0,
    });
    const defaultEncoding = buffer.equals(UTF_16_FIRST_CHARACTER)
      ? 'utf-16le'
      : 'utf-8';
    await readElements(
      {
        name: path,
        stream: file.createReadStream({ start: 0 }),
        defaultEncoding,
      },
      handlers,
    );
  } catch (error) {
    const code = getErrorCode(error);
    throw code
      ? new ExportError(
          'invalidData',
          `Cannot read the file ${path} (${code}). Check its name.`,
        )
      : error;
  }
}

/**
 * Returns the handler for the vouchers of one file. A voucher with no GUID gets an id that matches
 * its copy in another file, but no other voucher of this file, where numbers can repeat.
 */
function createVoucherHandler(
  store: VoucherStore,
): (element: XmlElement) => void {
  const occurrenceCounts = new Map<string, number>();
  return element => {
    const voucher = parseVoucher(element);
    if (!voucher.id) {
      const identity = computeDigest(
        voucher.number
          ? [voucher.typeName, voucher.date, voucher.number]
          : voucher,
      );
      const occurrenceCount = (occurrenceCounts.get(identity) ?? 0) + 1;
      occurrenceCounts.set(identity, occurrenceCount);
      voucher.id = `${identity}-${occurrenceCount}`;
    }
    voucher.location = getLocation(element);
    store.addVoucher(voucher);
  };
}

/** Reads the masters and vouchers of one company from files in any order. */
export async function readXmlFiles({
  paths,
  companyName,
  booksFrom,
  reportProgress,
  reportWarning,
}: XmlFilesOptions): Promise<CompanyRecords> {
  const mentions: CompanyMentions = { currentNames: new Set(), companies: [] };
  const masters = createMasterRecords();
  const store = new VoucherStore();
  let voucherCount = 0;
  for (const path of paths) {
    const addVoucher = createVoucherHandler(store);
    await readXmlFile(path, {
      ...createCompanyHandlers(mentions),
      ...createMasterHandlers(masters),
      VOUCHER: element => {
        mentions.gstin ??= getText(element, 'CMPGSTIN');
        addVoucher(element);
        voucherCount += 1;
        if (voucherCount % VOUCHERS_PER_PROGRESS_LINE === 0) {
          reportProgress(`Reading ${path} (vouchers so far: ${voucherCount})`);
        }
      },
      LINEERROR: element => {
        throw createLocatedError(
          element,
          `this file holds an error from Tally instead of data: ${element.text}`,
        );
      },
    });
  }
  if (
    voucherCount === 0 &&
    Object.values(masters).every(records => records.length === 0)
  ) {
    throw new ExportError(
      'invalidData',
      `There are no Tally masters or vouchers in ${paths.join(', ')}. Export Masters and Transactions from Tally in XML format.`,
    );
  }
  return {
    company: resolveCompany(mentions, companyName, reportWarning),
    booksFrom,
    masters,
    voucherMonths: store.listMonths(),
    balances: { ledgers: [], stockItems: [] },
  };
}
