import { expect, test } from './support/fixtures';

const ROW_COUNT = 150_000;
const BANK_EXPORT = `\uFEFFdate;payee;amount\r\n${'02.03.2026;Café Roma;12,40\r\n'.repeat(ROW_COUNT)}`;

const MONEY_MODULE = `def parse_cents(text):
    return int(text.replace(",", ""))`;

const SUM_PROGRAM = `import csv
from money import parse_cents

with open("Umsätze.csv", encoding="utf-8-sig", newline="") as file:
    rows = csv.DictReader(file, delimiter=";")
    cents = sum(parse_cents(row["amount"]) for row in rows if row["date"])
with open("totals.csv", "w") as file:
    file.write(f"name;total\\nall;{cents / 100:.2f}\\n")`;

test('sums an imported 4 MB export with two files, and keeps the result across a restart', async ({
  app,
}) => {
  await app.openPlayground();
  await app.importFile('Umsätze.csv', BANK_EXPORT);
  await expect(app.getText(/^First [\d,]+ rows · 4\.1 MB$/)).toBeVisible();
  await app.addModule('money', MONEY_MODULE);
  await app.runCode(SUM_PROGRAM);
  await app.press('Keep totals.csv');
  await expect(app.getText('Kept for the next run')).toBeVisible();

  await app.restart();
  await app.openTab('Playground');
  await app.openTab('totals.csv');
  await expect(app.getText('1860000.00')).toBeVisible();
  await app.openTab('main.py');
  await app.runCode('data = open("Umsätze.csv", "rb").read()\nprint(len(data), data[:3].hex())');
  await expect(app.getOutputLine('4350022 efbbbf')).toBeVisible();
});

test('a small phone shows the last line of output and Keep together', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openPlayground();
  await app.runCode('print(*range(20), sep="\\n")\nopen("log.txt", "w").close()');
  await expect(app.getButton('Keep log.txt')).toBeInViewport({ ratio: 1 });
  await expect(app.getOutputLine('19')).toBeInViewport({ ratio: 0.9 });
});

test('an error in a module opens its tab at the line', async ({ app }) => {
  await app.openPlayground();
  await app.addModule('money', MONEY_MODULE);
  await app.runCode('import money\n\n\nmoney.parse_cents("free")');
  await expect(
    app.page.getByRole('tab', { name: 'money.py, has the error', selected: true }),
  ).toBeVisible();
  await expect(app.page.getByTestId('error-line-band').filter({ visible: true })).toHaveCount(1);
});
