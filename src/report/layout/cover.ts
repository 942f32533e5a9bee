import { fitInside } from '../../domain/coordinates';
import { spellDay } from '../../domain/dates';
import type { Plan } from '../../domain/plan';
import { shownPart } from '../../domain/sketch';
import { WORDS } from '../../domain/words';
import { instructionRows } from '../form/answer-rows';
import type { TextStyle } from '../text/typesetter';
import { countRows, remarkRows } from './cover-counts';
import { factRows, labelled } from './facts';
import { beside, gap, paragraph, totalHeight, type Flow, type Row } from './flow';
import { FAINT, INK, TAPE, TYPE } from './look';
import { frame, rule, tagged, text, textEndingAt, type Mark } from './marks';
import { drawnMarks, scaleBarMarks } from './plan-picture';
import type { Setting } from './setting';

const TAPE_STRIP =
  'M2 0 H131 L128 3.5 L132 6 L128.5 10 L131 13 L127.5 16.5 L130 20 H0 L3 16 L0 13.5 L3.5 9.5 L0.5 6.5 L3.5 3 Z';
const TAPE_WIDTH = 131;
const THUMBNAIL = { minHeight: 130, maxHeight: 330, padding: 10 };
const LOGO = { x: 0, y: 0, width: 170, height: 56 };
const SECTION_GAP = 20;
const COLUMNS = 4;

/** One page, unless long notes run on. */
export function layOutCover(setting: Setting, flow: Flow): void {
  const { content, type, body } = setting;
  const { notes } = content.project;
  const top = [
    ...letterheadRows(setting),
    ...titleRows(setting),
    ...detailRows(setting),
    ...countRows(setting),
    gap(SECTION_GAP),
    ...remarkRows(setting),
    ...instructionRows(setting),
  ];
  const notesFact = { label: 'Notes', value: notes, style: TYPE.body, width: body.width };
  const noteRows = notes ? [...labelled(type, notesFact, body.x), gap(SECTION_GAP)] : [];

  flow.add(top);
  const [plan] = content.plans;
  const room = body.height - totalHeight([...top, ...noteRows]);
  const picture = plan ? thumbnailRows(setting, plan, room) : [];
  // The plan stays on the cover even when the notes cannot.
  const notesFit = totalHeight(picture) <= room;
  flow.add(notesFit ? [...noteRows, ...picture] : [...picture, gap(SECTION_GAP), ...noteRows]);
}

function letterheadRows({ content: { company }, type, body }: Setting): Row[] {
  const { details, logo } = company;
  const x = logo ? body.x + body.width / 2 : body.x;
  const width = body.x + body.width - x;
  const [name = '', ...contacts] = details.split('\n').filter((line) => line.trim());
  const lines = [
    ...(name ? type.name(name, TYPE.title, width) : []),
    ...contacts.flatMap((line) => type.name(line, { ...TYPE.fact, colour: FAINT }, width)),
  ];
  const rows = lines.map((line) => ({
    height: line.style.leading,
    marks: [logo ? textEndingAt(line, x + width, 0) : text(line, x, 0)],
  }));
  if (!logo) return rows;

  const box = {
    ...fitInside({ width: logo.widthPx, height: logo.heightPx }, LOGO),
    x: body.x,
    y: 0,
  };
  return beside(
    rows,
    [
      {
        kind: 'picture',
        key: logo.fileKey,
        owner: 'The logo',
        tag: { type: 'Figure', alt: 'Logo' },
        ...box,
      },
    ],
    box.height,
  );
}

function titleRows({
  content: { options, project, part, askedTrade },
  type,
  body,
}: Setting): Row[] {
  const block = (value: string, style: TextStyle, tag?: 'H1'): Row[] =>
    value ? paragraph(type.name(value, style, body.width), body.x, body.width, tag) : [];
  const title = block(options.title, TYPE.coverTitle, 'H1');
  const label = type.line(
    part ? `Part ${part.number} of ${part.of}` : WORDS[project.kind].reportKind,
    {
      ...TYPE.tag,
      size: 10,
      leading: 20,
    },
  );
  const longTitle = { ...TYPE.coverTitle, size: 22, leading: 28 };

  return [
    {
      height: 64,
      marks: [
        { kind: 'shape', x: body.x, y: 28, path: TAPE_STRIP, fill: TAPE },
        text(label, body.x + (TAPE_WIDTH - label.width) / 2, 28),
      ],
    },
    ...(title.length > 2 ? block(options.title, longTitle, 'H1') : title),
    gap(12),
    ...block(askedTrade ? `For ${askedTrade}` : '', TYPE.heading),
    ...(project.name === options.title ? [] : block(project.name, TYPE.heading)),
    ...(project.address
      ? paragraph(
          type.lines(project.address, { ...TYPE.lead, colour: FAINT }, body.width),
          body.x,
          body.width,
        )
      : []),
    gap(28),
  ];
}

function detailRows({ content: { project }, type, body, today }: Setting): Row[] {
  const facts = [
    { label: WORDS[project.kind].client, value: project.client },
    { label: WORDS[project.kind].preparedBy, value: project.preparedBy },
    { label: 'Inspection date', value: spellDay(project.inspectionDate) },
    { label: 'Report date', value: spellDay(today) },
  ]
    .filter(({ value }) => value)
    .map((fact) => ({ ...fact, style: TYPE.body, width: body.width / COLUMNS }));

  return [
    { height: 12, marks: [rule(body.x, 0, body.width, INK, 0.75)] },
    ...factRows(type, facts, body.x, body.width),
    gap(12),
  ];
}

function thumbnailRows(setting: Setting, plan: Plan, room: number): Row[] {
  const { content, type, body } = setting;
  const region = shownPart(plan, content.shapes[plan.id] ?? [], []);
  const { minHeight, maxHeight, padding } = THUMBNAIL;
  const captionHeight = TYPE.label.leading + 4;
  const width = body.width - 2 * padding;
  const height = Math.min(
    (width * region.height) / region.width,
    maxHeight,
    Math.max(minHeight, Math.floor(room) - captionHeight - 2 * padding - 1),
  );
  const box = fitInside(region, { x: body.x + padding, y: padding, width, height });
  // The stored thumbnail spares a mail preview from drawing a whole CAD sheet.
  const picture: Mark[] = plan.thumbnailKey
    ? [{ kind: 'picture', key: plan.thumbnailKey, owner: `The plan "${plan.name}"`, ...box }]
    : [];
  const frameHeight = height + 2 * padding;

  const marks = [
    ...tagged({ type: 'Figure', alt: plan.name }, [
      ...picture,
      ...drawnMarks(setting, { plan, region, box }),
    ]),
    frame({ x: body.x, y: 0, width: body.width, height: frameHeight }),
    text(type.line(plan.name, TYPE.label, body.width - 140), body.x, frameHeight + 4),
    ...scaleBarMarks(setting, { plan, region, box }, frameHeight),
  ];
  return [{ height: frameHeight + captionHeight, marks }];
}
