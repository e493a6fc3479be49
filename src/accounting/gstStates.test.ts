import { findGstState } from './gstStates';

it.each([
  [{ state: 'Maharashtra' }, '27'],
  [{ state: ' tamilnadu' }, '33'],
  [{ state: 'Jammu and Kashmir' }, '01'],
  [{ gstin: '24ABCDE1234F1Z5' }, '24'],
  [{ state: 'Orissa', gstin: '21ABCDE1234F1Z5' }, '21'],
  [{ state: 'Goa', gstin: '27ABCDE1234F1Z5' }, '30'],
  [{ state: 'Dubai' }, undefined],
  [{}, undefined],
])('finds the state code of %j', (address, expected) => {
  expect(findGstState(address)?.code).toBe(expected);
});
