import { named, type RoomOutline } from './checklist';

/** A template that the user added, changed or removed. */
export interface TemplateEdit extends RoomOutline {
  isHidden: boolean;
}

const SHELL = ['Walls', 'Floor', 'Ceiling', 'Doors', 'Windows', 'Lights and sockets'];
const LIVED_IN = [...SHELL, 'Blinds and curtains', 'Heating and cooling'];

const BUILT_IN: RoomOutline[] = Object.entries({
  Hall: [...SHELL, 'Locks and doorbell'],
  'Living room': LIVED_IN,
  'Dining room': LIVED_IN,
  Kitchen: [
    ...SHELL,
    'Cupboards',
    'Worktops',
    'Sink and taps',
    'Oven and cooktop',
    'Extractor fan',
  ],
  Bedroom: [...LIVED_IN, 'Wardrobe'],
  Bathroom: [...SHELL, 'Shower and bath', 'Basin and taps', 'Toilet', 'Mirror', 'Extractor fan'],
  Toilet: [...SHELL, 'Toilet', 'Basin and taps'],
  Laundry: [...SHELL, 'Sink and taps', 'Cupboards'],
  Study: LIVED_IN,
  Stairs: ['Walls', 'Floor', 'Ceiling', 'Handrail', 'Lights and sockets'],
  Balcony: ['Floor', 'Railing', 'Doors', 'Lights and sockets'],
  Garage: ['Walls', 'Floor', 'Doors', 'Lights and sockets'],
  Outside: ['Garden', 'Paths and driveway', 'Fences and gates', 'Gutters', 'Mailbox', 'Bins'],
}).map(([name, parts]) => ({ name, parts: parts.join('\n') }));

export const NEW_TEMPLATE: RoomOutline = { name: '', parts: SHELL.join('\n') };

/** How many of each room a new checklist is offered. */
export const USUAL_HOME: Record<string, number> = {
  Hall: 1,
  'Living room': 1,
  Kitchen: 1,
  Bedroom: 1,
  Bathroom: 1,
};

/** The built-in ones as edited, and then the user's own. */
export function templatesWith(edits: readonly TemplateEdit[]): RoomOutline[] {
  return [
    ...BUILT_IN.map((template) => named(edits, template.name) ?? { ...template, isHidden: false }),
    ...edits.filter(({ name }) => !named(BUILT_IN, name)),
  ].flatMap(({ isHidden, ...template }) => (isHidden ? [] : template));
}
