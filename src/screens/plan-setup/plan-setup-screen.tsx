import type { ReactElement } from 'react';
import { usePlanActions, type PlanFile } from '../../queries/plans';
import { Button } from '../../ui/button';
import type { ScreenProps } from '../routes';
import { PlanPicker } from './plan-picker';

export function PlanSetupScreen({ route, navigation }: ScreenProps<'PlanSetup'>): ReactElement {
  const { projectId } = route.params;
  const plans = usePlanActions(projectId);

  async function importPages(file: PlanFile, pages: number[]): Promise<void> {
    const first = await plans.importPages(file, pages);
    if (navigation.isFocused()) navigation.replace('PlanEditor', { projectId, planId: first.id });
  }

  async function draw(): Promise<void> {
    const plan = await plans.addBlank();
    if (navigation.isFocused())
      navigation.replace('PlanEditor', { projectId, planId: plan.id, mode: 'sketch' });
  }

  return (
    <PlanPicker
      projectId={projectId}
      title="Add a plan"
      intro="Import the floor plan, and pin each thing that you find exactly where it is."
      footer={<Button label="Skip for now" tone="plain" onPress={navigation.goBack} />}
      onDraw={draw}
      onPages={importPages}
    />
  );
}
