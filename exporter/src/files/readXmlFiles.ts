import { createReadStream } from 'node:fs';
import type { EpochDay } from '@lekhapal/workbook';
import { sumBy } from '../../../src/accounting/money';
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
  type CompanyMetadata,
  createCompanyHandlers,
  resolveCompany,
} from './companyMetadata';
import { VoucherStore } from './voucherStore';

interface XmlFilesOptions {
  paths: string[];
  companyName?: string;
  booksFrom: EpochDay;
  reportProgress(message: string): void;
  reportWarning(message: string): void;
}

const VOUCHERS_PER_PROGRESS_LINE = 5000;

export async function readXmlFile(
  path: string,
  handlers: ElementHandlers,
): Promise<void> {
  try {
    await readElements(
      { name: path, stream: createReadStream(path), defaultEncoding: 'utf-8' },
      handlers,
    );
  } catch (error) {
    const code = getErrorCode(error);
    throw code
      ? new ExportError(
          'system',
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
  const metadata: CompanyMetadata = { currentNames: new Set(), companies: [] };
  const masters = createMasterRecords();
  const store = new VoucherStore();
  const emptyPaths: string[] = [];
  let voucherCount = 0;
  const countRecords = (): number =>
    voucherCount + sumBy(Object.values(masters), records => records.length);
  for (const path of paths) {
    const previousRecordCount = countRecords();
    const addVoucher = createVoucherHandler(store);
    await readXmlFile(path, {
      ...createCompanyHandlers(metadata),
      ...createMasterHandlers(masters),
      VOUCHER: element => {
        metadata.gstin ??= getText(element, 'CMPGSTIN');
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
    if (countRecords() === previousRecordCount) {
      emptyPaths.push(path);
    }
  }
  const emptyFilesMessage = `There are no Tally masters or vouchers in ${emptyPaths.join(', ')}. Export Masters and Transactions from Tally in XML format, not a report.`;
  if (countRecords() === 0) {
    throw new ExportError('invalidData', emptyFilesMessage);
  }
  if (emptyPaths.length > 0) {
    reportWarning(emptyFilesMessage);
  }
  return {
    company: resolveCompany(metadata, companyName, reportWarning),
    booksFrom,
    masters,
    voucherMonths: store.listMonths(),
    balances: { ledgers: [], stockItems: [] },
  };
}
