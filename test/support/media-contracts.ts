import assert from 'node:assert/strict';
import sharp from 'sharp';
import { point } from '../../src/domain/coordinates';
import { roomAt } from '../../src/domain/rooms/room-map';
import type { HeldUri, OpenFile } from '../../src/platform/files/types';
import type { Images } from '../../src/platform/images/types';
import type { PdfEngine } from '../../src/platform/pdf/types';
import { photoHeic, photoJpeg, QUARTERS } from './photo-fixtures';
import * as plans from './plan-fixtures';
import { readPicture } from './read-picture';
import { titledPdf } from './titled-pdf';

/** How a test hands bytes to a body, and gets back what it drew as something that sharp reads. */
export interface PictureAccess {
  fileOf(bytes: Uint8Array): Promise<OpenFile>;
  bytesOf(picture: HeldUri): Promise<Uint8Array>;
}

type Contract<Body> = Record<string, (body: Body & PictureAccess) => Promise<void>>;

/** Compares as JSON, because a result may come from another realm. */
const same = (actual: unknown, expected: unknown) =>
  assert.deepEqual(JSON.parse(JSON.stringify(actual)), JSON.parse(JSON.stringify(expected)));

const MIDDLE = { x: 0.5, y: 0.5 };
const refused = (detail: RegExp) => ({
  kind: 'bad-input',
  message: "This PDF can't be opened.",
  detail,
});

export const pdfContract: Contract<{ pdf: PdfEngine }> = {
  async 'counts pages from 1 and measures each'({ pdf, fileOf }) {
    const document = await pdf.open(await fileOf(plans.pagesPdf(3)));
    same(document.pageCount, 3);
    same(await document.pageSize(2), { width: 802, height: 600 });
    await document.close();
  },

  async 'puts marks where a viewer does, whole and magnified, in every rotation'(body) {
    for (const rotation of [0, 90, 180, 270] as const) {
      const document = await body.pdf.open(await body.fileOf(plans.crosshairPdf(rotation)));
      const size = await document.pageSize(1);
      same(size, plans.crosshairPageSize(rotation));

      const [jpeg] = await document.toJpegs(1, [{ sizePx: size, quality: 0.9 }]);
      const whole = await readPicture(jpeg);
      same(whole.colourAt(0.005, 0.005), 'white');
      for (const mark of plans.CROSSHAIRS) assert.ok(whole.missOfCrosshair(mark) < 0.002);

      const { x, y } = plans.CROSSHAIRS[1];
      const region = { x: x * size.width - 25, y: y * size.height - 25, width: 50, height: 50 };
      const drawn = await document.draw(1, region, { width: 400, height: 400 });
      const closeUp = await readPicture(await body.bytesOf(drawn));
      assert.ok(closeUp.missOfCrosshair(MIDDLE, 0.49) < 0.004);
      drawn.release();
      await document.close();
    }
  },

  async 'draws annotations and form fields, and no hidden layer, at each size'({ pdf, fileOf }) {
    const document = await pdf.open(await fileOf(plans.overlaysPdf()));
    const sizes = [300, 60].map((side) => ({ width: side, height: side }));
    const requests = sizes.map((sizePx) => ({ sizePx, quality: 0.9 }));
    const pictures = await Promise.all((await document.toJpegs(1, requests)).map(readPicture));
    same(
      pictures.map(({ format, size, quarters }) => ({ format, size, quarters })),
      sizes.map((size) => ({
        format: 'jpeg',
        size,
        quarters: ['blue', 'green', 'white', 'white'],
      })),
    );
    await document.close();
  },

  async 'draws Japanese and Korean text whose fonts are not in the file'({ pdf, fileOf }) {
    const document = await pdf.open(await fileOf(plans.cjkPdf()));
    const [jpeg] = await document.toJpegs(1, [
      { sizePx: { width: 400, height: 200 }, quality: 0.9 },
    ]);
    const picture = await readPicture(jpeg);
    // Both characters have an upright stroke down their middle, which an empty box has not.
    same([picture.colourAt(0.25, 0.36), picture.colourAt(0.75, 0.74)], ['blue', 'blue']);
    await document.close();
  },

  async 'reads page labels and bookmarks, even ones that run in a circle'({ pdf, fileOf }) {
    const sheets = [{ title: 'Cover' }, { label: 'A-101', title: 'Étage 一' }];
    const document = await pdf.open(await fileOf(titledPdf(sheets)));
    same(await document.contents(), {
      labels: ['1', 'A-101'],
      bookmarks: [
        { title: 'Sheets', page: null, depth: 0 },
        { title: 'Cover', page: 1, depth: 1 },
        { title: 'Étage 一', page: 2, depth: 1 },
      ],
    });
    await document.close();
  },

  async 'finds rooms a little at a time, and draws the page unchanged meanwhile'(body) {
    const document = await body.pdf.open(await body.fileOf(plans.twoRoomsPdf()));
    const draw = async () =>
      Buffer.from(
        (await document.toJpegs(1, [{ sizePx: { width: 300, height: 200 }, quality: 0.9 }]))[0],
      );
    const before = await draw();
    let rooms;
    while (!rooms) {
      rooms = await document.findRooms(1);
      assert.ok(before.equals(await draw()));
    }
    same(
      [380, 420, 570].map((x) => roomAt(rooms, point(x, 200))),
      ['Kitchen 100', 'Bath 101', null],
    );
    await document.close();
  },

  async 'draws a large scan with every row in its place'({ pdf, fileOf, bytesOf }) {
    const document = await pdf.open(await fileOf(plans.scanPdf()));
    const page = { x: 0, y: 0, width: 600, height: 600 };
    const drawn = await document.draw(1, page, { width: 50, height: 50 });
    const column = await sharp(await bytesOf(drawn))
      .extract({ left: 10, top: 0, width: 1, height: 50 })
      .extractChannel(0)
      .raw()
      .toBuffer();
    same(
      [...column].map((light) => light > 128),
      [...Array(25).fill(false), ...Array(25).fill(true)],
    );
    drawn.release();
    await document.close();
  },

  async 'keeps two open documents apart'({ pdf, fileOf }) {
    const first = await pdf.open(await fileOf(plans.pagesPdf(2)));
    const second = await pdf.open(await fileOf(plans.overlaysPdf()));
    const sizes = await Promise.all([first.pageSize(1), second.pageSize(1)]);
    same([sizes[0].width, sizes[1].width], [801, 200]);
    await second.close();
    same((await first.pageSize(2)).width, 802);
    await first.close();
  },

  async 'refuses a PDF that needs a password, and opens one that is only encrypted'(body) {
    const locked = await body.fileOf(await plans.passwordPdf());
    await assert.rejects(body.pdf.open(locked), refused(/password/));
    const encrypted = await body.fileOf(await plans.passwordPdf({ ownerPassword: 'secret' }));
    const document = await body.pdf.open(encrypted);
    same(document.pageCount, 1);
    await document.close();
  },

  async 'refuses a truncated or garbled PDF'({ pdf, fileOf }) {
    for (const bytes of [plans.truncatedPdf(), Buffer.from('%PDF-1.7\nnonsense\n%%EOF')]) {
      await assert.rejects(pdf.open(await fileOf(bytes)), refused(/damaged/));
    }
  },
};

export const imagesContract: Contract<{ images: Images }> = {
  async 'sets all eight orientations upright, and keeps no metadata'({ images, fileOf }) {
    for (let orientation = 1; orientation <= 8; orientation++) {
      const file = await fileOf(await photoJpeg({ orientation, gps: true }));
      const picture = await images.decode(file.uri, 'jpeg', 600);
      same(picture.sizePx, { width: 600, height: 450 });
      const sizePx = { width: 80, height: 60 };
      const jpeg = await readPicture(await picture.toJpeg({ sizePx, quality: 0.8 }));
      same([jpeg.format, jpeg.size, jpeg.hasMetadata], ['jpeg', sizePx, false]);
      same(jpeg.quarters, QUARTERS);
      await picture.close();
    }
  },

  async 'reads HEIC, and never enlarges'({ images, fileOf }) {
    const picture = await images.decode((await fileOf(photoHeic())).uri, 'heic', 2048);
    same(picture.sizePx, { width: 96, height: 128 });
    const jpeg = await picture.toJpeg({ sizePx: picture.sizePx, quality: 0.8 });
    same((await readPicture(jpeg)).quarters, QUARTERS);
    await picture.close();
  },

  async 'lays a transparent picture on white'({ images, fileOf }) {
    const picture = await images.decode((await fileOf(await plans.crosshairPng())).uri, 'png', 800);
    const jpeg = await readPicture(await picture.toJpeg({ sizePx: picture.sizePx, quality: 0.9 }));
    same([jpeg.format, jpeg.colourAt(0.5, 0.5)], ['jpeg', 'white']);
    assert.ok(jpeg.missOfCrosshair(plans.CROSSHAIRS[0]) < 0.002);
    await picture.close();
  },

  async 'draws a region that reaches the edge'({ images, fileOf, bytesOf }) {
    const picture = await images.decode((await fileOf(await photoJpeg())).uri, 'jpeg', 6000);
    const sizePx = { width: 300, height: 400 };
    const region = { x: 600.5, y: 100.5, width: 599.5, height: 799.5 };
    const drawn = await picture.draw(region, sizePx);
    const { size, quarters } = await readPicture(await bytesOf(drawn));
    same([size, quarters], [sizePx, ['green', 'green', 'yellow', 'yellow']]);
    drawn.release();
    await picture.close();
  },

  async 'rejects a file that it cannot decode'({ images, fileOf }) {
    const file = await fileOf((await photoJpeg()).subarray(0, 40));
    await assert.rejects(images.decode(file.uri, 'jpeg', 600));
  },
};
