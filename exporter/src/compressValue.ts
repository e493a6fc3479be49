import { constants, deflateSync, inflateSync } from 'node:zlib';

/** Rebuilds a value that is not kept as objects. */
export type Loader<Value> = () => Value;

/**
 * Keeps `value` as compressed JSON outside the heap. As objects, 100,000 vouchers and their sheets
 * would need over 1 GB, so each stage of the exporter loads one month at a time.
 */
export function compressValue<Value>(value: Value): Loader<Value> {
  const compressedJson = deflateSync(JSON.stringify(value), {
    level: constants.Z_BEST_SPEED,
  });
  return () => JSON.parse(inflateSync(compressedJson).toString());
}
