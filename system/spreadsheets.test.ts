import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { aClosedOctober, AFTER_OCTOBER, download, OCTOBER } from '../server/test/support/payFiles.ts';
import { serverForFile } from '../server/test/support/suite.ts';

const server = await serverForFile({ now: AFTER_OCTOBER });
const { owner } = await aClosedOctober(server);

const locales = {
  'en-US': { separator: 'comma', decimalMark: 'point', delimiter: ',', overtime: '8.50' },
  'de-DE': { separator: 'semicolon', decimalMark: 'comma', delimiter: ';', overtime: '8,50' },
};

/** The rows of a flat OpenDocument file, each cell as LibreOffice holds it and as it shows it. */
function readRows(file) {
  const rows = readFileSync(file, 'utf8').match(/<table:table-row[^]*?<\/table:table-row>/g);
  return rows.map((row) =>
    row
      .split('<table:table-cell')
      .slice(1)
      .map((cell) => {
        const attribute = (name) => new RegExp(`${name}="(.*?)"`).exec(cell)?.[1];
        const shown = /<text:p>(.*?)<\/text:p>/.exec(cell)?.[1];
        const number = attribute('office:value');
        const held =
          attribute('table:formula') ?? attribute('office:date-value') ?? (number ? Number(number) : shown);
        return { type: attribute('office:value-type'), held, shown };
      }),
  );
}

/** Opens a file in a LibreOffice that is set to the locale. */
async function openIn(folder, locale, name, bytes, ...options) {
  const profile = path.join(folder, 'profile');
  mkdirSync(path.join(profile, 'user'), { recursive: true });
  writeFileSync(
    path.join(profile, 'user', 'registrymodifications.xcu'),
    `<oor:items xmlns:oor="http://openoffice.org/2001/registry"><item oor:path="/org.openoffice.Setup/L10N">
      <prop oor:name="ooSetupSystemLocale" oor:op="fuse"><value>${locale}</value></prop></item></oor:items>`,
  );
  writeFileSync(path.join(folder, name), bytes);
  const command = [
    `-env:UserInstallation=${pathToFileURL(profile)}`,
    '--headless',
    ...options,
    '--convert-to',
    'fods',
    name,
  ];
  await promisify(execFile)('soffice', command, { cwd: folder });
  return readRows(path.join(folder, `${path.parse(name).name}.fods`));
}

const heldIn = (row) => row.map(({ held }) => held);

for (const [locale, { delimiter, overtime, ...marks }] of Object.entries(locales)) {
  test(`the pay files open with their numbers, dates and text in LibreOffice under ${locale}`, async (t) => {
    const folder = mkdtempSync(path.join(tmpdir(), 'gig-spreadsheets-'));
    t.after(() => rmSync(folder, { recursive: true }));

    const xlsx = await download(server, owner, 'xlsx', OCTOBER);
    const rows = await openIn(folder, locale, 'sheets.xlsx', xlsx.bytes);
    const [, colleague, zoe] = rows;
    assert.deepEqual(heldIn(colleague).slice(1, 3), ['=1+1', 7.25]);
    assert.deepEqual(heldIn(zoe).slice(0, 4), ['007', 'Zoë van Dijk', 40, 8.5]);
    assert.equal(zoe[3].shown, overtime);
    const holiday = rows.find((row) => row[2]?.held === '2026-10-12');
    assert.deepEqual([holiday[2].type, ...heldIn(holiday).slice(3, 5)], ['date', 'Köln; Süd', 8]);

    const csv = await download(server, owner, 'csv', { ...OCTOBER, ...marks });
    // The separator, quotes, UTF-8, the first line, no column formats, the locale's numbers, and quoted fields as text.
    const filter = `--infilter=CSV:${delimiter.charCodeAt(0)},34,76,1,,0,true`;
    const [titles, other, hers] = await openIn(folder, locale, 'people.csv', csv.bytes, filter);
    assert.deepEqual([titles[0].held, other[1].type], ['Payroll number', 'string']);
    assert.deepEqual(heldIn(hers).slice(0, 4), ['007', 'Zoë van Dijk', 40, 8.5]);
    assert.equal(hers.find(({ type }) => type === 'date')?.held, OCTOBER.from);
  });
}
