import type { App } from '../../e2e/support/app';
import { demoPhoto, type Scene } from './photos';
import { demoPlan, spotAt } from './plan';

export const DEMO_NOW = '2027-01-06T10:30:00+10:00';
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
}
