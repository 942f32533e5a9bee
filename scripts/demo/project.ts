import sharp from 'sharp';
import type { App } from '../../e2e/support/app';
import { drag, withHand } from '../../e2e/support/touch';
import { demoPhoto, type Scene } from './photos';
import { demoPlan, spotAt } from './plan';

export const DEMO_NAME = 'Unit 3 handover';

const DEFECTS = [
  {
    title: 'Crack above the door',
    at: spotAt(3.2, 3.8),
    room: 'Bedroom 1',
    trade: 'Plasterer',
    description: 'Runs 600 mm from the corner of the frame. Rake out, tape, set and sand.',
    scenes: ['wallCrack'],
  },
  {
    title: 'Water stain on the ceiling',
    at: spotAt(9.6, 6.4),
    room: 'Living',
    trade: 'Plumber',
    description: 'About 400 mm across and damp to the touch. Find the leak before repainting.',
    scenes: ['ceilingStain'],
    choices: ['High'],
    due: '2027-01-11',
  },
  {
    title: 'Cracked tile, grout missing',
    at: spotAt(7.6, 1.5),
    room: 'Bathroom',
    trade: 'Tiler',
    description: 'Replace the cracked floor tile beside the bath, and regrout the joints round it.',
    scenes: ['crackedTile', 'missingGrout'],
    due: '2027-01-18',
  },
  {
    title: 'Sink trap drips',
    at: spotAt(4.1, 9),
    room: 'Kitchen',
    trade: 'Plumber',
    description: 'Drips from the lower nut when the sink drains. The shelf has started to swell.',
    scenes: ['leakingTrap'],
    choices: ['High'],
  },
  {
    title: 'Scuffed skirting',
    at: spotAt(1.4, 5.1),
    room: 'Entry',
    trade: 'Painter',
    description: 'Sand and repaint the full length.',
    scenes: ['scuffedSkirting'],
    choices: ['Low', 'Complete'],
  },
];

/** Enters the demo project through the interface, from Projects to its Plan Editor. */
export async function enterDemoProject(app: App) {
  await app.startProject(DEMO_NAME, {
    'Site address': '3/18 Example Street',
    Client: 'The owners of Unit 3',
    'Prepared by': 'Site office',
  });
  await app.importPlan({ name: 'Floor plan.pdf', buffer: await demoPlan() });

  for (const [index, defect] of DEFECTS.entries()) {
    const { title, at, room, trade, description, scenes, choices, due = '' } = defect;
    const photos = scenes.map(async (scene: Scene) => ({
      name: `${scene}.jpg`,
      buffer: await demoPhoto(scene, `2027:01:06 09:${12 + index * 7}:00`),
    }));
    await app.pinItem(at, {
      title,
      choices,
      photos: await Promise.all(photos),
      fields: { Description: description, 'Location note': room, Trade: trade, 'Due date': due },
    });
  }

  await app.tap('Pin 1, open', 'Photo 1', 'Arrow');
  await drag(app.page, { x: 110, y: 245 }, { x: 195, y: 305 });
  await app.tap('Caption');
  await app.page.getByRole('textbox', { name: 'Caption' }).fill('Widest here, about 2 mm');
  await app.answer('Save');
  await app.tap('Back');
  await app.saveItem({ title: DEFECTS[0].title });
}

const LOGO = `<svg width="600" height="200"><path d="M20 180V90L110 20l90 70v90z" fill="#14202A"/>
  <path d="M70 115l30 30 55-60" fill="none" stroke="#29B6F2" stroke-width="20"/>
  <text x="225" y="145" font-family="sans-serif" font-weight="bold" font-size="76" fill="#14202A">Example</text></svg>`;

/** From Projects, and back to it. */
export async function enterDemoCompany(app: App) {
  await app.openTab('Settings');
  await app.pick('Choose logo', {
    name: 'logo.png',
    buffer: await sharp(Buffer.from(LOGO)).png().toBuffer(),
  });
  await app.button('Remove logo').waitFor();
  await app.fill({
    'Company and contact details': 'Example Inspections\noffice@example.com\n+61 7 5550 0000',
  });
  await app.openTab('Projects');
}

/** From Report, and back to it. */
export async function signAsDemo(app: App) {
  await app.tap('Signatures', 'Add signature');
  await app.fill({ Name: 'Site office' });
  const pad = await app.page.getByRole('img', { name: 'Signature pad' }).boundingBox();
  const at = (step: number) => ({
    x: pad.x + 50 + step * 4 + 20 * Math.cos(step / 1.5),
    y: pad.y + 100 - Math.sin(step / 1.5) * (52 - step * 0.7),
  });
  await withHand(app.page, async (hand) => {
    await hand.press(at(0));
    for (let step = 1; step < 60; step++) await hand.slide(at(step));
  });
  await app.tap('Save', 'Signatures');
}
