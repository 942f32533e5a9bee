import type { FileKey } from '../domain/file-key';
import type { PagePictures, StoredPage } from '../domain/plan';
import { isProblem } from '../domain/problem';
import { Turns } from '../domain/turns';
import { writePagePictures } from '../media/plan-pictures';
import type { MediaTools } from '../media/tools';
import { writeTogether } from '../media/write-together';
import type { PdfDocument } from '../platform/pdf/types';
import type { Store } from '../storage/store';

/**
 * Makes the pictures of PDF pages that became plans without them, one page at a time. The rows
 * say what is left to do, so it can be stopped at any moment.
 */
export class PagePreparer {
  private readonly turns = new Turns();
  /** While anyone waits, the last PDF stays open for its next page. */
  private waiting = 0;
  private opened: { fileKey: FileKey; document: PdfDocument; release(): void } | undefined;

  constructor(
    private readonly store: Store,
    private readonly media: MediaTools,
  ) {}

  /** Goes ahead of what `prepareAll` has left. Null if no plan shows the page any more. */
  async picturesOf(page: StoredPage): Promise<PagePictures | null> {
    const stored = await this.store.getPagePictures(page);
    return stored === 'undrawn'
      ? this.keepingOpen(() => this.turns.take(() => this.draw(page)))
      : stored;
  }

  /** Never rejects. A page that fails is tried again by whatever needs it, which can say why. */
  async prepareAll(): Promise<void> {
    await this.keepingOpen(async () => {
      for (const page of await this.store.listUndrawnPages()) {
        await this.picturesOf(page).catch((error: unknown) => {
          if (isProblem(error, 'storage-full')) throw error;
        });
      }
    }).catch(() => {});
  }

  pauseFor(other: Promise<void>): void {
    void this.turns.take(() => other);
  }

  private async keepingOpen<Result>(work: () => Promise<Result>): Promise<Result> {
    this.waiting++;
    try {
      return await work();
    } finally {
      if (--this.waiting === 0) void this.turns.take(() => this.close());
    }
  }

  private async draw(page: StoredPage): Promise<PagePictures | null> {
    const stored = await this.store.getPagePictures(page);
    if (stored !== 'undrawn') return stored;
    try {
      const document = await this.open(page.fileKey);
      const pictures = await writeTogether(this.media, (newFiles) =>
        writePagePictures(document, page.pdfPage, newFiles),
      );
      return (await this.store.setPagePictures(page, pictures)) ? pictures : null;
    } catch (error) {
      // PDFium may be past use, and the next page gets a new one.
      await this.close();
      throw error;
    }
  }

  private async open(fileKey: FileKey): Promise<PdfDocument> {
    if (this.opened?.fileKey === fileKey) return this.opened.document;
    await this.close();
    const file = await this.media.files.open(fileKey);
    try {
      const document = await this.media.pdf.open(file);
      this.opened = { fileKey, document, release: () => file.release() };
      return document;
    } catch (error) {
      file.release();
      throw error;
    }
  }

  private async close(): Promise<void> {
    const { opened } = this;
    this.opened = undefined;
    await opened?.document.close().catch(() => {});
    opened?.release();
  }
}
