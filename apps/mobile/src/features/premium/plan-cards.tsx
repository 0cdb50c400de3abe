import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/card';
import { Icon } from '../../components/icon';
import { Text } from '../../components/text';
import { radius, space, themedStyles } from '../../core/theme';
import type { Plan } from '../../device/billing';
import { describePrice, describeSaving, PLAN_NAMES } from './plan-words';

interface Props {
  plans: Plan[];
  chosen: Plan;
  onChoose: (plan: Plan) => void;
}

export function PlanCards({ plans, chosen, onChoose }: Props): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" style={styles.plans}>
      {plans.map((plan) => {
        const isChosen = plan.id === chosen.id;
        const saving = describeSaving(plan, plans);
        return (
          <Card
            key={plan.id}
            tight
            role="radio"
            aria-checked={isChosen}
            selected={isChosen}
            style={[styles.plan, isChosen && styles.chosen]}
            onPress={() => onChoose(plan)}
          >
            <View style={styles.nameLine}>
              <Text variant="strong">{PLAN_NAMES[plan.period]}</Text>
              <Icon
                name={isChosen ? 'checkmark-circle' : 'ellipse-outline'}
                tone={isChosen ? 'accent' : 'muted'}
              />
            </View>
            <Text variant="small">{describePrice(plan)}</Text>
            {saving && (
              <View style={styles.saving}>
                <Text variant="label" tone="onFill">
                  {saving}
                </Text>
              </View>
            )}
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  plans: { flexDirection: 'row', gap: space.md, marginTop: space.sm, marginBottom: space.xs },
  plan: { flex: 1, gap: 0 },
  chosen: { backgroundColor: colors.tint },
  nameLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  saving: {
    position: 'absolute',
    top: -10,
    left: space.md,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
}));
