import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Plan } from '../../domain/plan';
import { usePlans } from '../../queries/plans';
import { useDialogs } from '../../ui/dialogs';
import { Floating } from '../../ui/floating';
import { IconButton } from '../../ui/icon-button';
import { Text } from '../../ui/text';
import { useAppNavigation } from '../routes';

interface Props {
  plan: Plan;
  onSwitch(planId: string): void;
}

/** The way back, and the plan's name, which opens the project's other plans. */
export function PlanTitle({ plan, onSwitch }: Props): ReactElement {
  const navigation = useAppNavigation();
  const plans = usePlans(plan.projectId) ?? [];
  const { choose } = useDialogs();

  async function switchPlan(): Promise<void> {
    const planId = await choose(
      { title: 'Switch plan' },
      plans.map(({ id, name }) => ({
        label: name,
        value: id,
        ...(id === plan.id && ({ icon: 'check', tone: 'main' } as const)),
      })),
    );
    if (planId) onSwitch(planId);
  }

  return (
    <View style={styles.shrink}>
      <Floating across>
        <IconButton label="Back" icon="back" onPress={navigation.goBack} />
        <Text role="heading" aria-level={1} variant="strong" numberOfLines={1}>
          {plan.name}
        </Text>
        {plans.length > 1 ? (
          <IconButton label="Switch plan" icon="expand" onPress={switchPlan} />
        ) : (
          <View style={styles.end} />
        )}
      </Floating>
    </View>
  );
}

const styles = StyleSheet.create({
  shrink: { flex: 1, flexDirection: 'row', pointerEvents: 'box-none' },
  end: { width: 16 },
});
