import { PDF, PdfArray, PdfDict, PdfName, PdfStream, PdfString } from '@libpdf/core';
import { readFields } from './read-fields';

const [name, text] = [PdfName.of, PdfString.fromString];

test('a value is found wherever and however a viewer has put it', async () => {
  const pdf = PDF.create();
  const object = (entries) => pdf.context.registry.register(PdfDict.of(entries));
  const box = (title, entries) => object({ FT: name('Btn'), T: text(title), ...entries });
  const note = (title, V) => object({ FT: name('Tx'), T: text(title), V });
  const onPage = [
    box('shown only', { V: name('Off'), AS: name('Yes') }),
    box('as text', { V: text('On') }),
    box('doubled', { V: name('Off') }),
    object({ Parent: box('in its parent', { V: name('Yes') }) }),
    note('UTF-8', PdfString.fromBytes(Buffer.from('\ufeff已修复'))),
    note('stream', pdf.context.registry.register(PdfStream.fromDict({}, Buffer.from('Done')))),
  ];
  const listed = [box('doubled', { V: name('Yes') }), box('off its page', { V: name('Yes') })];
  pdf.addPage().dict.set('Annots', new PdfArray(onPage));
  pdf.getCatalog().set('AcroForm', PdfDict.of({ Fields: new PdfArray(listed) }));

  expect(Object.fromEntries((await readFields(await pdf.save())).fields)).toEqual({
    'shown only': true,
    'as text': true,
    doubled: false,
    'in its parent': true,
    'off its page': true,
    'UTF-8': '已修复',
    stream: 'Done',
  });
});
