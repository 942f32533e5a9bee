import { isProblem } from '../../domain/problem';
import type { Plan } from '../../domain/plan';
import type { FileStore } from '../../platform/files/types';
import type { Breathe } from '../breathe';
import type { PlanMark } from '../layout/marks';
import { writeCopy, type Copy } from '../vector-plan/copy';
import type { PageCopier } from '../vector-plan/page-copier';
import type { Doc, Ref } from './pdf-objects';
import type { Pictures } from './pictures';

/** Paints a plan's sheet in its box: as vectors where that is safe, and otherwise as its picture. */
export class Plans {
  private copier: PageCopier | undefined;
  /** By the plan's picture, which stands for its page. Detail pages show the same form again. */
  private readonly forms = new Map<Plan['pictureKey'], Ref | null>();

  constructor(
    private readonly doc: Doc,
    private readonly files: FileStore,
    private readonly pictures: Pictures,
    private readonly breathe: Breathe,
  ) {}

  async paint({ plan, x, y, width, height }: PlanMark): Promise<void> {
    const { doc } = this;
    if (!this.forms.has(plan.pictureKey)) {
      const copy = plan.source === 'pdf' && plan.fileKey ? await this.copyOf(plan) : null;
      this.forms.set(plan.pictureKey, copy && (await writeCopy(doc, copy, this.breathe)));
    }
    const form = this.forms.get(plan.pictureKey);
    if (form) {
      const name = `Plan${form.id}`;
      doc.page.xobjects[name] = form;
      const [scaleX, scaleY] = [width / plan.sheet.width, height / plan.sheet.height];
      doc.save().transform(scaleX, 0, 0, -scaleY, x, y + height);
      doc.addContent(`/${name} Do`).restore();
    } else if (plan.pictureKey) {
      const owner = `The plan "${plan.name}"`;
      await this.pictures.paint({
        kind: 'picture',
        key: plan.pictureKey,
        owner,
        x,
        y,
        width,
        height,
      });
    }
  }

  private async copyOf(plan: Plan): Promise<Copy | null> {
    try {
      const { PageCopier } = await import('../pdf-readers');
      this.copier ??= new PageCopier(this.files, this.breathe);
      return await this.copier.copy(plan);
    } catch (error) {
      if (isProblem(error, 'cancelled')) throw error;
      // Whatever the reason, the picture shows what the user saw and nothing more.
      return null;
    }
  }
}
