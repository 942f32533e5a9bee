import { MAX_CLAIM_NOTE_CHARACTERS } from '../../domain/claim';
import { FORM_ID_START, nameOfField } from '../../domain/report-form';
import type { ReportContent } from '../content';
import { INK, TYPE } from '../layout/look';
import type { FieldMark } from '../layout/marks';
import { channelsOf } from '../paint/paint-text';
import { round, writeObject, type Doc, type Ref } from '../paint/pdf-objects';
import { FIELD_EDGE } from './answer-rows';

export type PaintField = (mark: FieldMark, element: PDFKit.PDFStructureElement) => void;

/** pdfkit's own form calls need one of its fonts, and give a box no appearance. */
interface Internals {
  _id: Uint8Array;
  _root: { data: { AcroForm?: Ref } };
  _acroform: { fonts: Record<string, Ref> };
}

const PRINTS = 4;
const MULTILINE = 1 << 12;
/** The tick of ZapfDingbats, for a viewer that draws a box its own way. */
const TICK = '4';

/** Gives the list that the fields must join. */
function startForm(doc: Doc, trade: string): Ref[] {
  const internals = doc as unknown as Internals;
  const font = (entries: object): Ref =>
    writeObject(doc, { Type: 'Font', Subtype: 'Type1', ...entries });
  // Viewers know these two by name, and turn to a system font for any other script.
  const fonts = {
    Helv: font({ BaseFont: 'Helvetica', Encoding: 'WinAnsiEncoding' }),
    ZaDb: font({ BaseFont: 'ZapfDingbats' }),
  };
  const fields: Ref[] = [];
  internals._acroform = { fonts };
  internals._root.data.AcroForm = doc.ref({
    Fields: fields,
    DR: { Font: {} },
    DA: new String('/Helv 0 Tf 0 g'),
  });
  internals._id.set(new TextEncoder().encode(FORM_ID_START));
  doc.info.Keywords = trade;
  return fields;
}

function appearance(doc: Doc, { width, height }: FieldMark, drawing: string): Ref {
  const inset = FIELD_EDGE.width / 2;
  const box = [inset, inset, width - 2 * inset, height - 2 * inset].map(round).join(' ');
  return writeObject(
    doc,
    { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, width, height], Resources: {} },
    `q ${channelsOf(FIELD_EDGE.colour)} RG ${FIELD_EDGE.width} w ${box} re S Q ${drawing}`,
  );
}

function checkbox(doc: Doc, mark: FieldMark): object {
  const at = (x: number, y: number): string => `${round(x * mark.width)} ${round(y * mark.height)}`;
  const tick = `${channelsOf(INK)} RG 2.5 w 1 J 1 j ${at(0.22, 0.5)} m ${at(0.42, 0.28)} l ${at(0.8, 0.74)} l S`;
  return {
    FT: 'Btn',
    V: 'Off',
    AS: 'Off',
    MK: { BC: channelsOf(FIELD_EDGE.colour).split(' ').map(Number), CA: new String(TICK) },
    BS: { W: FIELD_EDGE.width },
    DA: new String('/ZaDb 0 Tf 0 g'),
    AP: { N: { Yes: appearance(doc, mark, tick), Off: appearance(doc, mark, '') } },
  };
}

/** The page draws its frame. With a shared appearance, one item's note could show on every item. */
function noteField(): object {
  return {
    FT: 'Tx',
    Ff: MULTILINE,
    MaxLen: MAX_CLAIM_NOTE_CHARACTERS,
    DA: new String(`/Helv ${TYPE.fact.size} Tf 0 g`),
  };
}

/** The document gets its form with the first field. */
export function fieldPainter(
  doc: Doc,
  { project, askedTrade }: ReportContent,
  now: Date,
): PaintField {
  let fields: Ref[] | undefined;
  let box: object | undefined;

  return (mark, structParent) => {
    const { item, part } = mark;
    const name = nameOfField({
      projectCreatedAt: project.createdAt,
      issuedAt: now.toISOString(),
      item,
      part,
    });
    const widget = {
      Subtype: 'Widget',
      F: PRINTS,
      P: doc.page.dictionary,
      T: new String(name),
      TU: new String(mark.tag.alt),
      ...(part === 'fixed' ? (box ??= checkbox(doc, mark)) : noteField()),
      structParent,
    };
    fields ??= startForm(doc, askedTrade!);
    doc.annotate(
      mark.x,
      mark.y,
      mark.width,
      mark.height,
      widget as unknown as PDFKit.Mixins.AnnotationOption,
    );
    fields.push(doc.page.annotations.at(-1));
  };
}
