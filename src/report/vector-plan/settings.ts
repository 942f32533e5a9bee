import { PdfStream, type PdfDict, type PdfObject } from '@libpdf/core';
import type { Sight } from './sight';
import type { Source } from './source';
import { Unsafe } from './unsafe';

const PLAIN_SPACE = /^(Device(Gray|RGB|CMYK)|Cal(Gray|RGB)|ICCBased)$/;

const firstName = (source: Source, value: PdfObject | undefined): string | undefined => {
  const [first] = source.list(value);
  return first?.type === 'name' ? first.value : undefined;
};

/** Whether the numbers of a colour in the named space are grey, RGB or CMYK. */
export function isPlainSpace(
  source: Source,
  resources: PdfDict | undefined,
  name: string,
): boolean {
  const space = source.get(source.dictionary(resources, 'ColorSpace'), name);
  return PLAIN_SPACE.test(space ? (firstName(source, space) ?? '') : name);
}

/** Follows a graphics state, and gives its soft mask if it has one. */
export function applySettings(source: Source, settings: PdfDict, sight: Sight): PdfStream | null {
  if (settings.has('Font')) throw new Unsafe('text that cannot be measured');
  const { state } = sight;
  sight.setBrush('fill', { opacity: source.number(settings, 'ca') ?? state.fill.opacity });
  sight.setBrush('stroke', { opacity: source.number(settings, 'CA') ?? state.stroke.opacity });
  state.lineWidth = source.number(settings, 'LW') ?? state.lineWidth;
  state.blend = firstName(source, source.get(settings, 'BM')) ?? state.blend;

  const mask = source.get(source.dictionary(settings, 'SMask'), 'G');
  const transfer = source.get(settings, 'TR2') ?? source.get(settings, 'TR');
  state.isAltered = {
    ...state.isAltered,
    ...(settings.has('SMask') && { mask: Boolean(mask) }),
    ...(transfer && { transfer: !firstName(source, transfer) }),
  };
  return mask instanceof PdfStream ? mask : null;
}
