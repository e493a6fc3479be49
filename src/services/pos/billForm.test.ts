import { openDocumentCompany } from '../../../test/documents/documentBooks';
import { saveTestBill } from '../../../test/pos/posBills';
import { getBillFormSource } from './billForm';

it('includes tax in the rates of a new bill if the latest bill did', async () => {
  const company = await openDocumentCompany([]);
  await saveTestBill(company, { ratesIncludeTax: true });

  const { initialDetails } = await getBillFormSource(company);

  expect(initialDetails.ratesIncludeTax).toBe(true);
});
