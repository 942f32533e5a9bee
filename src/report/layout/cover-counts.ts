import { changeOfPart } from '../../domain/checklist-changes';
import { countItems } from '../../domain/report';
import { hasEntries } from '../../domain/report-checklist';
import { countOf } from '../../domain/text';
import { FINDING_LABELS, findingOf, FINDINGS } from '../../domain/visit';
import { WORDS } from '../../domain/words';
import type { ReportContent } from '../content';
import { comparisonRemarks } from './comparison';
import { gap, paragraph, type Row } from './flow';
import { TYPE } from './look';
import { rule, text } from './marks';
import { calloutRows, type Setting } from './setting';

const COLUMNS = 4;
const BAND_HEIGHT = 62;
const ATTACHMENT =
  'Keep this record with the condition report or inventory form that is used where the property is. ' +
  'It adds photos and detail to that form, and does not replace it.';

type Count = [label: string, count: number];

/** A band across the cover. It has a name where there are two. */
interface Band {
  name?: string;
  counts: Count[];
}

function bandsOf({ whole: { items, checklist }, options, project }: ReportContent): Band[] {
  const parts = checklist.rooms.flatMap((room) => room.parts);
  if (options.compare) {
    const tally = (findings: string[]): Count[] =>
      FINDINGS.filter((finding) => finding !== 'closed').map((finding) => [
        FINDING_LABELS[project.kind][finding],
        findings.filter((other) => other === finding).length,
      ]);
    const ofItems = tally(items.map(findingOf));
    if (parts.length === 0) return [{ counts: ofItems }];
    return [
      { name: 'Checklist', counts: tally(parts.map((part) => changeOfPart(part).finding)) },
      ...(items.length > 0 ? [{ name: 'Items', counts: ofItems }] : []),
    ];
  }

  if (parts.length > 0) {
    const answers = parts.map(({ faults }) => faults[1]);
    const counts: Count[] = [
      ['Rooms', checklist.rooms.length],
      ['Parts fine', answers.filter((faults) => faults?.length === 0).length],
      ['Parts with a fault', answers.filter((faults) => faults?.length).length],
      ['Parts not inspected', answers.filter((faults) => !faults).length],
      ['Items', items.length],
    ];
    return [{ counts }];
  }

  const { status, hasTrades } = WORDS[project.kind];
  const { total, open, complete } = countItems(items);
  const urgent = items.filter((item) => item.status === 'open' && item.priority === 'high').length;
  const counts: (Count | false)[] = [
    options.includeComplete && ['Total', total],
    [status.open, open],
    options.includeComplete && [status.complete, complete],
    hasTrades && ['Open, high priority', urgent],
  ];
  return [{ counts: counts.filter((count) => count !== false) }];
}

/** Each part of a split report counts the whole, so that none can be taken for all there is. */
export function countRows({ content, type, body }: Setting): Row[] {
  return bandsOf(content).map(({ name, counts }) => {
    const first = name ? 1 : 0;
    const figures = counts.flatMap(([label, count], index) => {
      const x = body.x + ((first + index) * body.width) / Math.max(COLUMNS, first + counts.length);
      return [
        text(type.line(label, TYPE.label), x, 12),
        text(type.line(String(count), TYPE.figure), x, 24),
      ];
    });
    const marks = [
      rule(body.x, 0, body.width),
      ...(name ? [text(type.line(name, TYPE.title), body.x, 23)] : []),
      ...figures,
      rule(body.x, BAND_HEIGHT, body.width),
    ];
    return { height: BAND_HEIGHT, marks };
  });
}

function partRemark({ part, items, checklist }: ReportContent): string | false {
  if (!part) return false;
  const held = [
    checklist.rooms.length > 0 && countOf(checklist.rooms.length, 'room'),
    items.length > 0 && countOf(items.length, 'item'),
  ].filter(Boolean);
  const here = held.length > 0 ? ` This one has ${held.join(' and ')}.` : '';
  return `The report is in ${part.of} files, and these figures count them all.${here}`;
}

export function remarkRows(setting: Setting): Row[] {
  const { content, type, body } = setting;
  const { whole, options, narrowing, project } = content;
  const isRental = project.kind === 'rental';
  const remarks = [
    whole.items.length === 0 && !hasEntries(whole.checklist) && 'Report has no items.',
    partRemark(content),
    ...(options.compare ? comparisonRemarks(content) : []),
    narrowing.length > 0 &&
      `This is not the whole ${isRental ? 'record' : 'list'}. ${narrowing.join('. ')}.`,
  ].filter((remark) => remark !== false);

  return [
    ...remarks.flatMap((remark) => [
      ...paragraph(type.name(remark, TYPE.body, body.width), body.x, body.width),
      gap(10),
    ]),
    ...(isRental ? calloutRows(setting, 'An attachment to the official form', ATTACHMENT) : []),
  ];
}
