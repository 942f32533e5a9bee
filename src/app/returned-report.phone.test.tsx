import { app, offered } from '../../test/phone/app';
import { fillWithPdfium } from '../../test/support/fill-with-pdfium';

beforeEach(() => app.install());

test('a returned report comes through "Open in" at a cold start, on an engine with no FinalizationRegistry', async () => {
  await app.startItem();
  await app.fill({ Title: 'Runs in the paint', Trade: 'Painter' });
  await app.tap('Save');
  await app.find('button', '#1 Runs in the paint');
  await app.backTo('Unit 1');
  await app.tap('Create report');
  const sent = await app.handedOver(() => app.tap('Report for Painter'));
  const { bytes } = await fillWithPdfium(sent.bytes, {
    'Item 1: Fixed': true,
    'Item 1: Note': 'Перекрашено',
  });

  delete globalThis.FinalizationRegistry;
  await app.relaunch(offered('Reply.pdf', bytes));
  await app.text('Перекрашено');
  await app.tap('Accept 1 answer', 'Confirm fixed');
  await app.text('Nothing left to check');
}, 180_000);
