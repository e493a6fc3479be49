import MurmurHash3 from 'imurmurhash';
import { memoize } from './memoize';
import type { SheetRows, Voucher } from './types';

/** MurmurHash3 has 32 bits, so two seeds give a 64-bit digest. */
const SEEDS = [0, 0x5bd1e995];

export function hashText(text: string): string {
  return SEEDS.map(seed => MurmurHash3(text, seed).result().toString(36)).join(
    '-',
  );
}

/** Returns the digest that the Manifest lists for a sheet. */
export function hashSheet(rows: SheetRows): string {
  return hashText(JSON.stringify(rows));
}

export type VoucherHasher = (voucher: Voucher, partitionName: string) => string;

export function createVoucherHasher(): VoucherHasher {
  const hashName = memoize(hashText);
  return (voucher, partitionName) =>
    hashText(hashName(partitionName) + JSON.stringify(voucher));
}
