import sharp from 'sharp';
import {
  CROSSHAIRS,
  crosshairPdf,
  pagesPdf,
  passwordPdf,
  pdfOf,
  streamOf,
  truncatedPdf,
} from '../../../test/support/plan-fixtures';
import { readPdf } from '../../../test/support/read-pdf';
import {
  anItem,
  aPlan,
  aSnapshot,
  plainJpeg,
  readReport,
} from '../../../test/support/report-fixtures';

const ZOOM = 4;
const say = (text, x = 100, y = 100) => `BT /F 12 Tf ${x} ${y} Td (${text}) Tj ET`;
const form = (content, entries = '/BBox [0 0 600 400]') =>
  streamOf(content, `/Subtype /Form ${entries}`);
const BOX = '90 90 80 30 re f';
const flat = 'BI /W 2 /H 1 /BPC 8 /CS /G ID zz EI';
const GROUP = '/Group << /S /Transparency >>';
const styled = (settings, content) => ({
  content,
  resources: `/ExtGState << /S << ${settings} >> >>`,
});
const patterned = (cell, under = '') => ({
  content: `${under} /Pattern cs /P scn ${BOX}`,
  resources: '/Pattern << /P 6 0 R >>',
  extra: [
    streamOf(
      cell,
      `/PatternType 1 /PaintType 1 /TilingType 1 /BBox [0 0 200 200] /XStep 9 /YStep 9
       /Resources << /Font << /F 5 0 R >> >>`,
    ),
  ],
});

/** A page that says "Kitchen". Objects in `extra` are numbered from 6. */
function planPdf({ content = '', page = '', resources = '', catalog = '', extra = [] }) {
  return pdfOf([
    `<< /Type /Catalog /Pages 2 0 R ${catalog} >>`,
    `<< /Type /Pages /Kids [3 0 R] /Count 1 /MediaBox [0 0 600 400]
        /Resources << /Font << /F 5 0 R >> ${resources} >> >>`,
    `<< /Type /Page /Parent 2 0 R /Contents 4 0 R ${page} >>`,
    streamOf(`${say('Kitchen', 300, 200)}\n${content}`),
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ...extra,
  ]);
}

async function reportOn(file, { pdfPage = 1, items = [], shownAs = file } = {}) {
  const source = await readPdf(shownAs);
  const { width, height } = source.pages[pdfPage - 1];
  const { data, ...size } = source.render(pdfPage, 2);
  const picture = await sharp(data, { raw: { ...size, channels: 4 } })
    .jpeg({ quality: 95 })
    .toBuffer();
  const plan = aPlan({
    source: 'pdf',
    fileKey: 'plan.pdf',
    pdfPage,
    sheet: { x: 0, y: 0, width, height },
  });
  const pdf = await readReport(aSnapshot(items, [plan]), {
    'plan.pdf': new Uint8Array(file),
    'plan.jpg': picture,
  });
  const { formCount, images } = pdf.pages[1];
  expect(formCount + images.length).toBe(1);
  return { pdf, route: formCount ? 'vector' : 'picture' };
}

describe('a page that could conceal something is a picture', () => {
  const layers = (state) => ({
    catalog: `/OCProperties << /OCGs [6 0 R] /D << ${state} >> >>`,
    resources: '/Properties << /L 6 0 R >> /XObject << /X 7 0 R >>',
    extra: ['<< /Type /OCG /Name (Costs) >>', form(say('SECRET'), '/BBox [0 0 600 400] /OC 6 0 R')],
  });
  const placed = (object) => ({
    content: '/X Do',
    resources: '/XObject << /X 6 0 R >>',
    extra: [object],
  });
  const image = 'BI /W 6 /H 1 /BPC 8 /CS /G ID SECRET EI';
  const grey = 'BI /W 1 /H 1 /BPC 8 /CS /G /F /AHx ID 80> EI';
  const strips = Array.from({ length: 20 }, (_, at) => ` 90 ${95 + at} 80 1 re f`).join('');

  test.each([
    [
      'text on a hidden layer',
      { ...layers('/OFF [6 0 R]'), content: `/OC /L BDC ${say('SECRET')} EMC` },
    ],
    ['a form on a hidden layer', { ...layers('/OFF [6 0 R]'), content: '/X Do' }],
    ['layers that start hidden', { ...layers('/BaseState /OFF'), content: '/X Do' }],
    ['text outside the crop', { page: '/CropBox [200 0 600 400]', content: say('SECRET') }],
    ['text off the page', { content: say('SECRET', 700) }],
    ['text that runs off the page', { content: say('The price is a SECRET', 530) }],
    [
      'text moved off the page by its lines',
      { content: "BT /F 12 Tf 500 TL 9 9 Td (SECRET) ' ET" },
    ],
    ['text outside a clip', { content: `q 0 0 50 50 re W n ${say('SECRET')} Q` }],
    ['text outside its form', placed(form(say('SECRET'), '/BBox [0 0 50 50]'))],
    ['invisible text', { content: `3 Tr ${say('SECRET')}` }],
    ['text under a black box', { content: `${say('SECRET')} 90 90 80 30 re f` }],
    ['text under an image', { content: `${say('SECRET')} q 80 0 0 30 90 90 cm ${grey} Q` }],
    ['text under a triangle', { content: `${say('SECRET')} 50 90 m 200 90 l 120 190 l f` }],
    [
      'text under a round patch',
      { content: `${say('SECRET')} 80 105 m 80 150 170 150 170 105 c 170 60 80 60 80 105 c f` },
    ],
    ['text under two boxes', { content: `${say('SECRET')} 90 90 80 14 re 90 104 80 14 re f` }],
    ['text under thin strips', { content: say('SECRET') + strips }],
    ['text under a marker stroke', { content: `${say('SECRET')} 14 w 95 104 m 160 104 l S` }],
    ['a word of a line under a box', { content: `${say('Its SECRET cost')} 124 90 30 30 re f` }],
    ['text under a nearly solid box', styled('/ca 0.98', `${say('SECRET')} /S gs ${BOX}`)],
    ['text under a solid pattern', patterned('0 0 9 9 re f', say('SECRET'))],
    [
      'text under a shading',
      {
        content: `${say('SECRET')} 90 90 80 30 re W n /S sh`,
        resources: `/Shading << /S << /ShadingType 2 /ColorSpace /DeviceGray /Coords [0 0 600 0]
          /Function << /FunctionType 2 /Domain [0 1] /N 1 >> >> >>`,
      },
    ],
    ['white text on the paper', { content: `1 g ${say('SECRET')}` }],
    ['nearly white text', { content: `0 0 0.02 0 k ${say('SECRET')}` }],
    ['white text in a named colour space', { content: `/DeviceRGB cs 1 1 1 sc ${say('SECRET')}` }],
    [
      'text in a spot colour',
      {
        content: `/C cs 0 scn ${say('SECRET')}`,
        resources: `/ColorSpace << /C [/Separation /Spot /DeviceGray
          << /FunctionType 2 /Domain [0 1] /C0 [1] /C1 [0] /N 1 >>] >>`,
      },
    ],
    ['white outlines of text', { content: `1 G 1 Tr ${say('SECRET')}` }],
    ['black text on a black box', { content: `${BOX} ${say('SECRET')}` }],
    ['white text beside a dark shape', { content: `0 0 m 190 0 l 0 190 l f 1 g ${say('SECRET')}` }],
    ['text on an image', { content: `q 80 0 0 30 90 90 cm ${grey} Q 0.5 g ${say('SECRET')}` }],
    [
      'text on its own colour',
      { content: `q 80 0 0 30 90 90 cm ${flat} Q 0.48 g ${say('SECRET')}` },
    ],
    ['faint text', styled('/ca 0.01', `/S gs ${say('SECRET')}`)],
    ['text that is blended away', styled('/BM /Lighten', `/S gs ${say('SECRET')}`)],
    [
      'solid text in a faint group',
      {
        content: '/S gs /X Do',
        resources: '/ExtGState << /S << /ca 0 >> /T << /ca 1 >> >> /XObject << /X 6 0 R >>',
        extra: [form(`/T gs ${say('SECRET')}`, `/BBox [0 0 600 400] ${GROUP}`)],
      },
    ],
    [
      'masked text',
      {
        ...styled('/SMask << /S /Alpha /G 6 0 R >>', `/S gs ${say('SECRET')}`),
        extra: [form('0 0 9 9 re f', `/BBox [0 0 600 400] ${GROUP}`)],
      },
    ],
    ['text in a pattern', patterned(say('SECRET'))],
    ['minute text', { content: 'BT /F 0.01 Tf 9 9 Td (SECRET) Tj ET' }],
    [
      'text in the hole of a clip',
      { content: `0 0 600 400 re 90 90 80 30 re W* n ${say('SECRET')}` },
    ],
    ['a scan under a box', { content: `q 200 0 0 150 0 0 cm ${image} Q 1 g ${BOX}` }],
    ['an image half off the page', { content: `q 400 0 0 50 400 0 cm ${image} Q` }],
    ['lines off the page', { content: '700 10 m 800 90 l S' }],
    ['a form that holds itself', placed(form(`/X Do`))],
    [
      'text under an annotation',
      {
        content: say('SECRET'),
        page: '/Annots [<< /Subtype /Square /Rect [90 90 170 120] /IC [0 0 0] >>]',
      },
    ],
  ])('%s', async (_, parts) => {
    const { pdf, route } = await reportOn(planPdf(parts));

    expect(route).toBe('picture');
    expect(pdf.decompressed()).not.toMatch(/SECRET|Kitchen/);
  });

  test('and so is a file that cannot be parsed', async () => {
    for (const file of [truncatedPdf(), Buffer.from('not a PDF')]) {
      expect((await reportOn(file, { pdfPage: 3, shownAs: pagesPdf(3) })).route).toBe('picture');
    }
  });
});

test.each([
  ['white on a dark shape', { content: `50 90 m 200 90 l 120 190 l f 1 g ${say('Hall')}` }],
  ['on a box that hides lines', { content: `0 0 m 200 200 l S 1 g ${BOX} 0 g ${say('Hall')}` }],
  ['inside a ring of walls', { content: `${say('Hall')} 50 50 200 99 re 60 60 180 79 re f*` }],
  ['beside a slanting wall', { content: `${say('Hall')} 0 0 m 9 0 l 209 390 l 200 390 l f` }],
  ['struck through', { content: `${say('Hall')} 90 103.5 80 1.5 re f` }],
  ['under a tint', styled('/ca 0.4', `${say('Hall')} /S gs 1 0 0 rg ${BOX}`)],
  ['under a highlighter', styled('/BM /Multiply', `${say('Hall')} /S gs 1 1 0 rg ${BOX}`)],
  ['under hatching', patterned('0.3 w 0 0 m 9 9 l S', say('Hall'))],
  [
    'under a box that is clipped away',
    { content: `${say('Hall')} 0 0 m 190 0 l 0 190 l W n ${BOX}` },
  ],
  ['on an image of one colour', { content: `q 80 0 0 30 90 90 cm ${flat} Q ${say('Hall')}` }],
  ['pale grey', { content: `0.85 g ${say('Hall')}` }],
])('a page stays vector if its text is %s', async (_, parts) => {
  expect((await reportOn(planPdf(parts))).route).toBe('vector');
});

describe('a page that shows all it has stays vector, and leaves behind', () => {
  const hex = Buffer.from('SECRET').toString('hex');

  test.each([
    [
      'resources that it does not use',
      { resources: '/XObject << /X 6 0 R >>', extra: [form(say('SECRET'))] },
    ],
    [
      'what its forms do not use, and their metadata',
      {
        content: '/X Do',
        resources: '/XObject << /X 6 0 R >>',
        extra: [
          form(
            '0 0 m 9 9 l S',
            `/BBox [0 0 9 9] /Metadata 7 0 R /PieceInfo << /App (SECRET) >> /PTEX.FileName (SECRET)
             /Resources << /XObject << /Y 8 0 R >> >>`,
          ),
          streamOf('SECRET'),
          form(say('SECRET')),
        ],
      },
    ],
    [
      'comments and tags',
      { content: '% SECRET\n/Span << /Alt (SECRET \\) ) >> BDC 0 0 m 9 9 l S EMC' },
    ],
    ['links', { page: '/Annots [<< /Subtype /Link /Rect [0 0 9 9] /A << /URI (SECRET) >> >>]' }],
    [
      'the names of its layers',
      {
        catalog: '/OCProperties << /OCGs [6 0 R] /D << >> >>',
        resources: '/Properties << /L 6 0 R >>',
        content: '/OC /L BDC 0 0 m 9 9 l S EMC',
        extra: ['<< /Type /OCG /Name (SECRET) >>'],
      },
    ],
  ])('%s', async (_, parts) => {
    const { pdf, route } = await reportOn(planPdf(parts));

    expect(route).toBe('vector');
    expect(pdf.decompressed()).toContain('(Kitchen)');
    expect(pdf.decompressed()).not.toMatch(new RegExp(`SECRET|${hex}`));
  });

  test('the metadata inside its photos', async () => {
    const jpeg = await sharp(await plainJpeg(8, 8))
      .withExif({ IFD0: { Artist: 'SECRET' } })
      .toBuffer();
    const image = streamOf(
      jpeg.toString('latin1'),
      '/Subtype /Image /Width 8 /Height 8 /BitsPerComponent 8 /ColorSpace /DeviceRGB /Filter /DCTDecode',
    );
    const content = 'q 280 0 0 400 0 0 cm /X Do Q';
    const { pdf, route } = await reportOn(
      planPdf({ content, resources: '/XObject << /X 6 0 R >>', extra: [image] }),
    );
    const { data, width } = pdf.render(2, 1);

    expect(route).toBe('vector');
    expect(pdf.decompressed()).not.toContain('SECRET');
    expect(data[4 * (200 * width + 200)]).toBeCloseTo(0xd8, -1);
  });

  test('the other sheets of its set', async () => {
    const { pdf, route } = await reportOn(pagesPdf(3), { pdfPage: 2 });

    expect(route).toBe('vector');
    expect(pdf.decompressed().match(/Sheet \d/g)).toEqual(['Sheet 2']);
  });

  test("an owner's password", async () => {
    const { pdf, route } = await reportOn(await passwordPdf({ ownerPassword: 'owner' }));

    expect(route).toBe('vector');
    expect(pdf.pages[1].text).toContain('Sheet 1');
  });
});

describe.each([0, 90, 180, 270])('on a cropped page turned by %i degrees', (rotation) => {
  /** The pixels of one strong colour, in points. */
  function spots(pdf, channel) {
    const { data, width } = pdf.render(2, ZOOM);
    const found = [];
    for (let at = 0; at < data.length; at += 4) {
      if (data[at + channel] - data[at + 1] > 50) {
        found.push({
          x: (((at / 4) % width) + 0.5) / ZOOM,
          y: (Math.floor(at / 4 / width) + 0.5) / ZOOM,
        });
      }
    }
    return found;
  }
  const middle = (values) => (Math.min(...values) + Math.max(...values)) / 2;

  test.each(['vector', 'picture'])(
    'a pin on the %s is within 0.2%% of its crosshair',
    async (route) => {
      // The fixture paints its cropped-off margin, which is what makes it a picture.
      const text = crosshairPdf(rotation).toString('latin1');
      const blanked = text.replace(/1 0 0 rg.*f\*/, (margin) => ' '.repeat(margin.length));
      const file = Buffer.from(route === 'vector' ? blanked : text, 'latin1');
      const items = CROSSHAIRS.map((at, index) =>
        anItem(index + 1, { placement: { planId: 'plan', at } }),
      );

      const bare = await reportOn(file);
      const pinned = await reportOn(file, { items });
      const [blue, red] = [spots(bare.pdf, 2), spots(pinned.pdf, 0)];
      const sheet =
        rotation % 180
          ? { x: 82, y: 94, width: 431, height: 689 }
          : { x: 40, y: 94, width: 515, height: 322 };

      expect(pinned.route).toBe(route);
      for (const at of CROSSHAIRS) {
        const isNear = ({ x, y }) =>
          Math.hypot(x - sheet.x - at.x * sheet.width, y - sheet.y - at.y * sheet.height) < 30;
        const [cross, pin] = [blue.filter(isNear), red.filter(isNear)];
        const offBy = {
          x: middle(pin.map(({ x }) => x)) - middle(cross.map(({ x }) => x)),
          y: Math.max(...pin.map(({ y }) => y)) - middle(cross.map(({ y }) => y)),
        };
        expect(Math.abs(offBy.x) / sheet.width).toBeLessThan(0.002);
        expect(Math.abs(offBy.y) / sheet.height).toBeLessThan(0.002);
      }
    },
  );
});
