import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import type { ReadPdf } from '../../test/support/read-pdf';

const GRID = 48;

/** By Poppler, which shares no code with the app's PDFium. */
export function drawnByPoppler(path: string, page: number, ...options: string[]) {
  const pages = ['-f', String(page), '-l', String(page)];
  return execFileSync('pdftoppm', ['-cropbox', '-png', ...pages, ...options, path], {
    maxBuffer: 1e9,
    stdio: ['ignore', 'pipe', 'ignore'],
  });
}

/** Upright and on white, by sharp, or by libheif's own tool, since sharp cannot read HEIC. */
export function decoded(path: string) {
  if (!path.endsWith('.heic'))
    return sharp(path).rotate().flatten({ background: 'white' }).png().toBuffer();
  const folder = mkdtempSync(join(tmpdir(), 'heic-'));
  execFileSync('heif-convert', [path, join(folder, 'photo.jpg')]);
  const bytes = readFileSync(join(folder, 'photo.jpg'));
  rmSync(folder, { recursive: true });
  return bytes;
}

/**
 * The correlation of two pictures on a coarse grid: near 1 for the same picture however its lines
 * are smoothed, and low for one that is turned, mirrored, blank or black.
 */
export async function likeness(...pictures: [Uint8Array, Uint8Array]) {
  const [a, b] = await Promise.all(
    pictures.map(async (bytes) => {
      const grid = sharp(bytes)
        .resize(GRID, GRID, { fit: 'fill' })
        .toColourspace('srgb')
        .removeAlpha();
      const values = [...(await grid.raw().toBuffer())];
      const mean = values.reduce((sum, value) => sum + value) / values.length;
      return values.map((value) => value - mean);
    }),
  );
  const dot = (u, v) => u.reduce((sum, value, at) => sum + value * v[at], 0);
  return dot(a, b) / Math.sqrt(dot(a, a) * dot(b, b)) || 0;
}

/** Less than a point of each edge is left out, where a frame may be drawn. */
export function printed(pdf: ReadPdf, pageNumber: number, { x, y, width, height }) {
  const scale = 3;
  const { data, ...size } = pdf.render(pageNumber, scale);
  const [left, top, right, bottom] = [x, y, x + width, y + height].map((edge) =>
    Math.round(edge * scale),
  );
  return sharp(data, { raw: { ...size, channels: 4 } })
    .extract({ left: left + 2, top: top + 2, width: right - left - 4, height: bottom - top - 4 })
    .png()
    .toBuffer();
}

/** The file behind the picture that a full-screen viewer or the plan shows first. */
export async function shownFile(page: Page) {
  const image = page.getByTestId('canvas').filter({ visible: true }).locator('img').first();
  const base64 = await image.evaluate(async ({ src }: HTMLImageElement) =>
    new Uint8Array(await (await fetch(src)).arrayBuffer()).toBase64(),
  );
  return Buffer.from(base64, 'base64');
}
