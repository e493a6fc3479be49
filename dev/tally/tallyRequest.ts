import { parseDateText } from '@lekhapal/workbook';
import type { Period } from '../../src/accounting/periods';

export interface TallyRequest {
  /** The object type, such as `Ledger`. */
  type: string;
  /** The fetched tags, without `.*`. */
  tags: string[];
  companyName?: string;
  /** Absent unless both dates have `TYPE="Date"`. */
  period?: Period;
  filterPeriod?: Period;
  excludedCostingMethod?: string;
}

function findText(xml: string, pattern: RegExp): string | undefined {
  return pattern
    .exec(xml)?.[1]
    .replaceAll('&lt;', '<')
    .replaceAll('&gt;', '>')
    .replaceAll('&amp;', '&');
}

function findPeriod(
  xml: string,
  fromPattern: RegExp,
  toPattern: RegExp,
): Period | undefined {
  const [from, to] = [fromPattern, toPattern].map(pattern =>
    parseDateText(findText(xml, pattern) ?? ''),
  );
  return from === null || to === null ? undefined : { from, to };
}

/** Returns undefined unless `xml` is a collection request. */
export function parseTallyRequest(xml: string): TallyRequest | undefined {
  const type = findText(xml, /<COLLECTION [^>]*><TYPE>(\w+)</);
  if (!type) {
    return undefined;
  }
  return {
    type,
    tags:
      findText(xml, /<FETCH>([^<]*)</)
        ?.toUpperCase()
        .match(/\w+/g) ?? [],
    companyName: findText(xml, /<SVCURRENTCOMPANY>([^<]*)</),
    period: findPeriod(
      xml,
      /<SVFROMDATE TYPE="Date">(\d+)/,
      /<SVTODATE TYPE="Date">(\d+)/,
    ),
    filterPeriod: findPeriod(
      xml,
      /\$Date &gt;= \$\$Date:"(\d+)"/,
      /\$Date &lt;= \$\$Date:"(\d+)"/,
    ),
    excludedCostingMethod: findText(xml, /NOT \(\$CostingMethod = "([^"]+)"\)/),
  };
}
