import Papa from 'papaparse';
import { parseIsoDate } from '../accounting/dates';
import { renderReportCsv } from './reportCsv';

function renderCell(cell) {
  return renderReportCsv({
    title: 'Report',
    subtitles: [],
    columns: [{ heading: 'Value', isNumeric: false }],
    rows: [{ cells: [cell] }],
    totalRows: [],
  });
}

it.each([
  [{ kind: 'amount', value: -1234567_50 }, 'Value\r\n-1234567.5'],
  [{ kind: 'balance', value: -300_00 }, 'Value,Dr/Cr\r\n300,Cr'],
  [{ kind: 'quantity', value: 25_000, unit: 'Kg' }, 'Value,Unit\r\n2.5,Kg'],
  [{ kind: 'date', value: parseIsoDate('2026-04-05') }, 'Value\r\n2026-04-05'],
])(
  'writes %j as a value that a spreadsheet can compute with',
  (cell, expected) => {
    expect(renderCell(cell)).toBe(`\uFEFF${expected}`);
  },
);

it.each(['=1+1', '+1', '-1+2', '@SUM(A1)', ' =1+1', '=1+1\nx'])(
  'keeps the formula %j as text',
  name => {
    expect(
      Papa.parse(renderCell(name), { delimiter: ',', newline: '\r\n' }).data[1],
    ).toEqual([`'${name}`]);
  },
);

it.each([
  'A & B',
  'Shah, "Sons"',
  '<img src=x onerror=alert(1)>',
  '../x',
  'शर्मा',
])('keeps the name %j unchanged', name => {
  expect(Papa.parse(renderCell(name), { delimiter: ',' }).data[1]).toEqual([
    name,
  ]);
});
