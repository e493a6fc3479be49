import { renderDocumentText } from '../../../test/documents/documentText';
import { MAY, openJournal } from '../../../test/reportFigures';

it.each([
  [2, 'Tools 2.00 Item 0 1 Nos 1.00 Item 1 1 Nos 1.00 Grand Total 2.00'],
  [1_001, 'Tools 1,001.00 Grand Total 1,001.00'],
])(
  'lists the items in the Stock Summary only up to 1,000: %i items',
  async (itemCount, expected) => {
    const item = {
      group: 'Tools',
      unit: 'Nos',
      openingQuantity: 1,
      openingValue: 1,
    };
    const company = await openJournal({
      items: Object.fromEntries(
        Array.from({ length: itemCount }, (_, index) => [
          `Item ${index}`,
          item,
        ]),
      ),
    });

    expect(
      await renderDocumentText(company, { kind: 'stockSummary', period: MAY }),
    ).toContain(expected);
  },
);
