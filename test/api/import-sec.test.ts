import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { importSecCommand } from '@wontak/api/features/market/import-sec';
import { expect, onTestFinished, test } from 'vitest';
import { stackForFile } from '../support/file-stack';

const stack = await stackForFile();
const { market } = stack.api.services;

function factsFile(cik, val) {
  const USD = [{ start: '2025-01-01', end: '2025-12-31', val, form: '10-K', filed: '2026-02-10' }];
  return JSON.stringify({ cik, facts: { 'us-gaap': { Revenues: { units: { USD } } } } });
}

async function folderOf(files) {
  const folder = await mkdtemp(join(tmpdir(), 'wontak-import-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  await Promise.all(Object.entries(files).map(([name, text]) => writeFile(join(folder, name), text)));
  return folder;
}

async function runImport(...paths) {
  const lines = [];
  await importSecCommand(market).run(paths, (line) => lines.push(line));
  return lines;
}

const revenueOf = async (symbol) =>
  (await market.statements(await market.requireStock(symbol))).years.at(-1).revenue;

test("a folder is imported by the SEC's ticker list, and bad files stop nothing", async () => {
  const tickers = [
    [1, 'GOOGL'],
    [1, 'BRK-B'],
    [2, 'KO'],
    [4, 'MSFT'],
  ].map(([cik_str, ticker]) => ({ cik_str, ticker }));
  const before = await revenueOf('KO');
  const lines = await runImport(
    await folderOf({
      'company_tickers.json': JSON.stringify({ ...tickers }),
      'CIK0000000001.json': factsFile(1, 111),
      'CIK0000000002.json': factsFile(2, 222).slice(0, 60),
      'CIK0000000003.json': factsFile(3, 333),
      'CIK0000000004.json': `\uFEFF${factsFile('0000000004', 444)}`,
      'notes.json': '[]',
    }),
  );
  expect(await Promise.all(['GOOGL', 'BRK.B', 'KO', 'MSFT'].map(revenueOf))).toEqual([111, 111, before, 444]);
  expect(lines).toEqual([
    expect.stringMatching(/^CIK0000000002.json: .*JSON/),
    "notes.json: not in the SEC's format",
    'Read 5 of 5 files',
    expect.stringMatching(/^Imported 2, skipped 1 .* failed 2/),
  ]);
});

test('a single file takes its ticker from its name', async () => {
  const folder = await folderOf({ 'AAPL.companyfacts.json': factsFile(9, 999) });
  await runImport(join(folder, 'AAPL.companyfacts.json'));
  expect(await revenueOf('AAPL')).toBe(999);
});

test('an import of nothing fails', async () => {
  await expect(runImport()).rejects.toThrow('Name a company-facts file');
  const folder = await folderOf({ 'CIK0000000005.json': factsFile(5, 555) });
  await expect(runImport(folder)).rejects.toThrow('Imported 0');
  await expect(runImport(join(folder, 'absent'))).rejects.toThrow('no such file');
});
