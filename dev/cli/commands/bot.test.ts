import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { serializeBooks } from '@lekhapal/workbook';
import { buildBotBooks, getChatId, NUMBERS } from '../../../test/bot/setUpBot';
import { readPdfPages } from '../../../test/documents/pdfPages';

const directory = mkdtempSync(path.join(tmpdir(), 'lekhapal-bot-'));

function runBot(mobileNumber, text, ...otherOptions) {
  const workbookPath = path.join(directory, 'workbook.json');
  writeFileSync(workbookPath, JSON.stringify(serializeBooks(buildBotBooks())));
  const options = [
    '--today=2026-09-15',
    `--chat-id=${getChatId(mobileNumber)}`,
    `--text=${text}`,
    ...otherOptions,
  ];
  const command = [require.resolve('../main'), 'bot', workbookPath, ...options];
  return spawnSync(process.execPath, ['--import=tsx', ...command], {
    encoding: 'utf8',
  });
}

afterAll(() => rmSync(directory, { recursive: true }));

it.each([
  [
    [NUMBERS.owner, 'cash', '--owner=5550000008'],
    'sent',
    expect.stringContaining('Cash: ₹300.00 Dr'),
  ],
  [[NUMBERS.sharma, 'balance sheet'], 'refused', null],
  [[NUMBERS.sharma, 'good morning'], null, null],
])('for %j, prints the result %s', (parameters, result, replyText) => {
  expect(JSON.parse(runBot(...parameters).stdout)).toMatchObject({
    result,
    replyText,
  });
});

it('writes the queued PDF to --output', () => {
  const outputPath = path.join(directory, 'statement.pdf');

  runBot(NUMBERS.sharma, 'statement', `--output=${outputPath}`);

  expect(readPdfPages(readFileSync(outputPath))[0].text).toContain(
    '1,200.00 Dr',
  );
});

it('exits 1 for an invalid --owner', () => {
  expect(runBot(NUMBERS.owner, 'cash', '--owner=12ab')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('Use digits only'),
  });
});
