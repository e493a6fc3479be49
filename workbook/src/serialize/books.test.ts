import fc from 'fast-check';
import {
  booksArbitrary,
  PROPERTY_OPTIONS,
} from '../../../test/builders/booksArbitrary';
import { groupVouchersByPartition, parseWorkbook, serializeBooks } from '..';

it('parses serialized books back to the same books', () => {
  fc.assert(
    fc.property(booksArbitrary, books => {
      const vouchers = [
        ...groupVouchersByPartition(books.vouchers).values(),
      ].flat();

      expect(parseWorkbook(serializeBooks(books)).books).toEqual({
        ...books,
        vouchers,
      });
    }),
    PROPERTY_OPTIONS,
  );
});
