import { PdfDict, PdfStream, type PdfObject } from '@libpdf/core';
import type { Breathe } from '../breathe';
import { joined, without } from './bytes';
import { ContentReader, type Operand } from './content-reader';
import { Copy, type Dictionary } from './copy';
import { OPERATORS, TAG_OPERATORS } from './drawing-keys';
import { measureOf, type Measure } from './font-widths';
import { EVERYWHERE, IDENTITY, type Bounds, type Matrix } from './geometry';
import { escapeName, ObjectCopier } from './object-copier';
import { applySettings, isPlainSpace } from './settings';
import { Sight, toolOf } from './sight';
import type { Source } from './source';
import { Unsafe } from './unsafe';

/** A page with more content than this opens faster as a picture. It also ends a loop of forms. */
const MAX_CONTENT_BYTES = 16 * 1024 * 1024;
const MAX_FORM_DEPTH = 24;
const OPERATIONS_PER_BREATH = 4096;

/** The table of resources in which each operator looks up a name. */
const TABLES: Record<string, string | undefined> = {
  Do: 'XObject',
  Tf: 'Font',
  gs: 'ExtGState',
  sh: 'Shading',
  cs: 'ColorSpace',
  CS: 'ColorSpace',
  ID: 'ColorSpace',
  scn: 'Pattern',
  SCN: 'Pattern',
};
/** These replace the device's colours without being named by any operator. */
const DEFAULT_COLOURS = ['DefaultGray', 'DefaultRGB', 'DefaultCMYK'];

interface Scope {
  resources: PdfDict | undefined;
  used: Record<string, Dictionary>;
  sight: Sight;
}

/** Copies what one page paints, with the resources that it names and no others. */
export class ContentCopier {
  readonly objects: ObjectCopier;
  private readonly measures = new Map<PdfDict, Measure>();
  private readonly hatches = new Set<PdfObject | undefined>();
  private bytesRead = 0;
  private depth = 0;

  constructor(
    private readonly source: Source,
    private readonly breathe: Breathe,
  ) {
    this.objects = new ObjectCopier(source);
  }

  /** Gives the streams as one, with its filter and resources. It stays compressed if it is unchanged. */
  async content(streams: PdfStream[], resources: PdfDict | undefined, sight: Sight): Promise<Copy> {
    const bytes = joined(
      streams.map((stream) => stream.getDecodedData()),
      [10],
    );
    this.bytesRead += bytes.length;
    if (this.bytesRead > MAX_CONTENT_BYTES || ++this.depth > MAX_FORM_DEPTH) {
      throw new Unsafe('too much content');
    }
    const scope: Scope = { resources, used: {}, sight };
    for (const name of DEFAULT_COLOURS) await this.use(scope, 'ColorSpace', name);
    const cuts = await this.read(bytes, scope);
    this.depth--;

    const [only] = streams;
    if (only && streams.length === 1 && cuts.length === 0) {
      const { Filter, DecodeParms } = this.objects.dictionary(only);
      const filter = { ...(Filter && { Filter }), ...(DecodeParms && { DecodeParms }) };
      if (Filter) return new Copy({ ...filter, Resources: scope.used }, only.data);
    }
    return new Copy({ Resources: scope.used }, without(bytes, cuts));
  }

  /** Gives the spans to leave out. */
  private async read(bytes: Uint8Array, scope: Scope): Promise<[number, number][]> {
    const reader = new ContentReader(bytes);
    const tags: [number, number][] = [];

    for (let count = 1; reader.next(); count++) {
      const { operator, operands } = reader;
      if (!OPERATORS.has(operator)) throw new Unsafe('unreadable content');
      const table = TABLES[operator];
      if (table) {
        const name = nameIn(operator, operands);
        if (this.source.dictionary(scope.resources, table)?.has(name)) {
          await this.use(scope, table, name);
        } else if (operator === 'Do' || operator === 'Tf') {
          throw new Unsafe('a missing resource');
        }
        this.chooseBrush(scope, operator, name);
      } else if (TAG_OPERATORS.has(operator)) {
        tags.push([reader.start, reader.end]);
        if (operands[0] === 'OC') {
          const layers = this.source.dictionary(scope.resources, 'Properties');
          this.source.requireShown(this.source.dictionary(layers, String(operands[1])));
        }
      }
      scope.sight.follow(operator, operands);
      if (count % OPERATIONS_PER_BREATH === 0) await this.breathe();
    }
    return [...tags, ...reader.comments];
  }

  private async use(scope: Scope, table: string, name: string): Promise<void> {
    const { source } = this;
    const entry = source.dictionary(scope.resources, table)?.get(name);
    if (!entry) return;
    const resource = source.resolve(entry);

    if (resource instanceof PdfDict) {
      if (table === 'Font') await this.font(resource, scope);
      const mask = table === 'ExtGState' && applySettings(source, resource, scope.sight);
      if (mask) await this.offPage(mask, scope);
      if (resource.has('OC')) source.requireShown(source.dictionary(resource, 'OC'));
      if (table === 'Pattern' && resource instanceof PdfStream) await this.offPage(resource, scope);
      if (table === 'XObject' && resource instanceof PdfStream) {
        if (source.name(resource, 'Subtype') === 'Image') scope.sight.image();
        else await this.form(resource, scope.resources, scope.sight);
      }
    }
    (scope.used[table] ??= {})[escapeName(name)] ??= this.objects.value(entry);
  }

  private async form(form: PdfStream, outer: PdfDict | undefined, sight: Sight): Promise<void> {
    const { source, objects } = this;
    const matrix = form.has('Matrix') ? source.numbers(source.get(form, 'Matrix')) : IDENTITY;
    const box = source.numbers(source.get(form, 'BBox'));
    const place = { matrix: matrix as Matrix, box: box as unknown as Bounds };
    await sight.inForm({ ...place, isGroup: form.has('Group') }, async () => {
      const copy = await this.content([form], source.dictionary(form, 'Resources') ?? outer, sight);
      const { Filter: _filter, DecodeParms: _parameters, ...own } = objects.dictionary(form);
      if (!objects.copies.has(form)) {
        objects.copies.set(form, new Copy({ ...own, ...copy.dictionary }, copy.stream));
      }
    });
  }

  /** A pattern's cell or a mask, which has no one place on the page. */
  private async offPage(form: PdfStream, { resources }: Scope): Promise<void> {
    if (this.objects.copies.has(form)) return;
    const sight = new Sight(EVERYWHERE);
    await this.form(form, resources, sight);
    if (sight.coats.hasText) throw new Unsafe('text in a pattern or a mask');
    if (sight.coats.isEmpty) this.hatches.add(form);
  }

  private chooseBrush({ resources, sight }: Scope, operator: string, name: string): void {
    const { source } = this;
    if (/^cs$/i.test(operator)) {
      sight.setBrush(toolOf(operator), { isPlain: isPlainSpace(source, resources, name) });
    } else if (/^scn$/i.test(operator)) {
      const pattern = source.get(source.dictionary(resources, 'Pattern'), name);
      sight.setBrush(toolOf(operator), { isHatch: this.hatches.has(pattern) });
    }
  }

  private async font(font: PdfDict, scope: Scope): Promise<void> {
    const { source, objects } = this;
    if (!this.measures.has(font)) {
      this.measures.set(font, measureOf(source, font));
      // A font whose glyphs are drawings often points at every resource of its document.
      const glyphs = source.dictionary(font, 'CharProcs');
      for (const [, entry] of glyphs ?? []) {
        const glyph = source.resolve(entry);
        if (!(glyph instanceof PdfStream)) continue;
        const { dictionary, stream } = await this.content(
          [glyph],
          undefined,
          new Sight(EVERYWHERE),
        );
        const { Resources: _none, ...filter } = dictionary;
        objects.copies.set(glyph, new Copy(filter, stream));
      }
      if (glyphs) objects.copies.set(font, new Copy(objects.dictionary(font)));
    }
    scope.sight.state.measure = this.measures.get(font);
  }
}

function nameIn(operator: string, operands: Operand[]): string {
  if (operator === 'Tf') return String(operands[0]);
  if (operator !== 'ID') return String(operands[operands.length - 1]);
  const at = operands.findIndex((key) => key === 'CS' || key === 'ColorSpace');
  return typeof operands[at + 1] === 'string' ? String(operands[at + 1]) : '';
}
