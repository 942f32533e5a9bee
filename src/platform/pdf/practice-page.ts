const ROOMS = 600;

/**
 * A page of lines, curves, fills, clips, pictures and text. An engine that has drawn it has compiled
 * most of the code that a plan needs. PDF readers rebuild the cross-reference table that it lacks.
 */
export function practicePdf(): Uint8Array {
  const room = (index: number): string =>
    `q 1 0 0 1 ${(index % 30) * 40}.5 ${Math.floor(index / 30) * 40}.25 cm 0 0 39 39 re W n
     0.9 0.9 1 rg 2 2 m 30 4 l 20 30 l f 0.5 w 1 1 36 36 re S 4 4 m 4 12 l 9 12 12 9 12 4 c S
     ${'3.125 20.5 m 35.75 22.5 l S '.repeat(8)} [2 1] 0 d 2 9 m 30 9 l S
     0 g BT /F 6 Tf 5 28 Td (Room ${index}) Tj ET 9 0 0 9 20 5 cm /I Do Q`;
  const content = Array.from({ length: ROOMS }, (_, index) => room(index)).join('\n');
  const objects = [
    '<</Type/Catalog/Pages 2 0 R>>',
    '<</Type/Pages/Kids[3 0 R]/Count 1>>',
    `<</Type/Page/Parent 2 0 R/MediaBox[0 0 1200 800]/Contents 4 0 R
       /Resources<</XObject<</I 5 0 R>>/Font<</F<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>>>>>>>`,
    `<</Length ${content.length}>>stream\n${content}\nendstream`,
    `<</Subtype/Image/Width 8/Height 8/BitsPerComponent 8/ColorSpace/DeviceRGB/Length 192>>stream\n${'tile'.repeat(48)}\nendstream`,
  ];
  const body = objects.map((object, index) => `${index + 1} 0 obj\n${object}\nendobj\n`).join('');
  return new TextEncoder().encode(`%PDF-1.7\n${body}trailer\n<</Root 1 0 R>>\n%%EOF`);
}
