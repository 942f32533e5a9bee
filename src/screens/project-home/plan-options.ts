import { moveBy } from '../../domain/order';
import { planNameSchema, type Plan } from '../../domain/plan';
import { countOf } from '../../domain/text';
import { usePlanActions } from '../../queries/plans';
import { useDialogs } from '../../ui/dialogs';
import { useAttempt } from '../attempt';
import { useAppNavigation } from '../routes';

/** The menu of a plan in the strip. */
export function usePlanOptions(projectId: string, plans: Plan[]): (plan: Plan) => Promise<void> {
  const actions = usePlanActions(projectId);
  const { choose, prompt } = useDialogs();
  const navigation = useAppNavigation();
  const attempt = useAttempt();

  async function rename(plan: Plan): Promise<void> {
    const check = (text: string): string | undefined =>
      planNameSchema.safeParse(text).error?.issues[0]?.message;
    const field = { label: 'Plan name', initial: plan.name, check };
    const [name] = (await prompt({ title: 'Rename plan', action: 'Save' }, [field])) ?? [];
    if (name) await actions.rename(plan.id, planNameSchema.parse(name));
  }

  async function remove(plan: Plan): Promise<void> {
    const pinned = await actions.countPins(plan.id);
    const detail =
      pinned === 0
        ? 'No items are pinned on it.'
        : `It has ${countOf(pinned, 'pinned item')}. Items that you keep move to “no plan”.`;
    const items = await choose({ title: `Delete “${plan.name}”?`, detail }, [
      pinned === 0 && { label: 'Delete', value: 'keep-items', tone: 'danger' },
      pinned > 0 && { label: 'Delete plan, keep items', value: 'keep-items' },
      pinned > 0 && { label: 'Delete plan and items', value: 'delete-items', tone: 'danger' },
    ]);
    if (items) await actions.remove(plan.id, items);
  }

  return (plan) =>
    attempt(async () => {
      const index = plans.indexOf(plan);
      const choice = await choose<'rename' | 'replace' | -1 | 1 | 'delete'>({ title: plan.name }, [
        { label: 'Rename', value: 'rename', icon: 'edit' },
        { label: 'Replace with a new revision', value: 'replace', icon: 'upload' },
        index > 0 && { label: 'Move earlier', value: -1, icon: 'previous' },
        index < plans.length - 1 && { label: 'Move later', value: 1, icon: 'next' },
        { label: 'Delete plan', value: 'delete', icon: 'delete', tone: 'danger' },
      ]);
      if (choice === 'rename') await rename(plan);
      else if (choice === 'replace') navigation.push('ReplacePlan', { projectId, planId: plan.id });
      else if (choice === 'delete') await remove(plan);
      else if (choice) await actions.reorder(moveBy(plans, index, choice));
    });
}
