import { findNumerals } from '../../accounting/numerals';
import {
  selectVouchersByNumerals,
  selectVouchersByNumber,
  type VoucherMatch,
} from '../../database/books/searchQueries';
import type { SqlReader } from '../../platform/sqlite';
import { MAX_CANDIDATE_COUNT, rankCandidates } from './fuzzyMatch';

async function readCandidates(
  reader: SqlReader,
  words: string[],
): Promise<VoucherMatch[]> {
  const text = words.join(' ');
  const numerals = findNumerals(text);
  const exactMatches = await selectVouchersByNumber(
    reader,
    text,
    MAX_CANDIDATE_COUNT,
  );
  // Bare digits can be both the whole number of a receipt and a part of an invoice's number.
  const isCompleteNumber = exactMatches.length > 0 && /\D/.test(text);
  // `credit note 12` ends with a voucher number, whereas `12 mm bolt` is a name.
  const endsWithNumber = /\d\S*$/.test(text);
  if (isCompleteNumber || !endsWithNumber) {
    return exactMatches;
  }
  const matches = exactMatches.concat(
    await selectVouchersByNumerals(reader, numerals, MAX_CANDIDATE_COUNT),
  );
  const matchesById = new Map(matches.map(match => [match.id, match]));
  return Array.from(matchesById.values()).sort(
    (first, second) => second.date - first.date,
  );
}

/** The digits must match exactly. The letters can match the number, the voucher type or the party. */
export async function findVouchers(
  reader: SqlReader,
  words: string[],
): Promise<VoucherMatch[]> {
  const matches = await readCandidates(reader, words);
  const letterRuns = words.join(' ').match(/[^\d\s/#.-]+/g);
  const candidates = matches.map(match => ({
    text: [
      match.number,
      match.voucherType,
      match.typeName,
      match.ledgerName,
    ].join(' '),
    value: match,
  }));
  return letterRuns ? rankCandidates(candidates, letterRuns) : matches;
}
