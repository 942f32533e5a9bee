import { pdfOf, streamOf } from './plan-fixtures';

const textOf = (text: string) => `<FEFF${Buffer.from(text, 'utf16le').swap16().toString('hex')}>`;

/**
 * A drawing set as CAD programs write one: a "Sheets" bookmark with one under it for each title.
 * Page n is 800 + n points wide. The last bookmark leads back to the first, as in a damaged file.
 */
export function titledPdf(sheets: { label?: string; title: string }[]): Buffer {
  const ref = (index: number, part: number) => `${6 + 3 * (index % sheets.length) + part} 0 R`;
  const labels = sheets.map(
    ({ label }, index) => `${index} << ${label ? `/P ${textOf(label)}` : '/S /D'} >>`,
  );
  const kids = sheets.map((_, index) => ref(index, 0)).join(' ');
  return pdfOf([
    `<< /Type /Catalog /Pages 2 0 R /Outlines 4 0 R /PageLabels << /Nums [${labels.join(' ')}] >> >>`,
    `<< /Type /Pages /Kids [${kids}] /Count ${sheets.length} >>`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    '<< /Type /Outlines /First 5 0 R /Last 5 0 R >>',
    `<< /Title (Sheets) /Parent 4 0 R /First ${ref(0, 2)} >>`,
    ...sheets.flatMap(({ title }, index) => {
      const place = `[${ref(index, 0)} /Fit]`;
      const link = index % 2 === 0 ? `/Dest ${place}` : `/A << /S /GoTo /D ${place} >>`;
      return [
        `<< /Type /Page /Parent 2 0 R /MediaBox [0 0 ${801 + index} 600]
            /Resources << /Font << /F 3 0 R >> >> /Contents ${ref(index, 1)} >>`,
        streamOf(`4 w 40 40 720 520 re S BT /F 96 Tf 220 270 Td (Sheet ${index + 1}) Tj ET`),
        `<< /Title ${textOf(title)} /Parent 5 0 R /Next ${ref(index + 1, 2)} ${link} >>`,
      ];
    }),
  ]);
}
