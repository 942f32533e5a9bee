import { pagesPdf } from '../../test/support/plan-fixtures';
import {
  anItem,
  aPlan,
  aSnapshot,
  plainJpeg,
  readReport,
} from '../../test/support/report-fixtures';
import { fonts } from '../platform/fonts/fonts';

test("writes a report with the bundled fonts and the libraries' phone builds", async () => {
  const sheet = { x: 0, y: 0, width: 801, height: 600 };
  const plan = aPlan({ source: 'pdf', fileKey: 'plan.pdf', pdfPage: 1, sheet });
  const stored = { 'plan.pdf': new Uint8Array(pagesPdf(1)), 'plan.jpg': await plainJpeg(80, 60) };
  const snapshot = aSnapshot([anItem(1, { title: 'Трещина ⌀15' })], [plan]);

  const { pages } = await readReport(snapshot, stored, {}, { fonts });

  expect(pages[1].text).toContain('Sheet 1');
  expect(pages[2].text).toContain('Трещина ⌀15');
});
