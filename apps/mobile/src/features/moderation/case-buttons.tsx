import { api, type CaseAction, caseActions, type ReportCase } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button';
import { choose, type MenuItem } from '../../components/overlays/prompts';
import { rowStyles } from '../../components/row';
import { call } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { useDecision } from './queues';

const SANCTIONS: (MenuItem & { action: CaseAction })[] = [
  {
    action: 'remove_message',
    icon: 'trash',
    title: 'Remove message',
    caption: 'Erases it for everyone, for good',
    danger: true,
  },
  {
    action: 'hide_event',
    icon: 'eye-off',
    title: 'Hide event',
    caption: 'Takes it down for good, and tells its guests',
    danger: true,
  },
  {
    action: 'suspend',
    icon: 'lock-closed',
    title: 'Suspend member',
    caption: 'Takes this down and locks them out. They lose their seats and upcoming events',
    danger: true,
  },
];

const OUTCOMES: Record<CaseAction, string> = {
  dismiss: 'Case dismissed',
  remove_message: 'Message removed',
  hide_event: 'Event hidden',
  suspend: 'Member suspended',
};

export function CaseButtons({ reportCase }: { reportCase: ReportCase }): ReactNode {
  const { id, targetType, author, reportCount } = reportCase;
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useDecision(
    (action: CaseAction) =>
      call(api.resolveCase, { params: { id }, body: { action, reportCount } }),
    (action) => OUTCOMES[action],
  );
  const sanctions = SANCTIONS.filter(({ action }) =>
    caseActions(targetType, author).includes(action),
  );

  async function chooseSanction(): Promise<void> {
    const sanction = await choose(sanctions, author.displayName);
    if (sanction) mutate(sanction.action);
  }

  const shared = { compact: true, disabled: isPending || !isOnline, style: rowStyles.words };
  return (
    <View style={rowStyles.row}>
      <Button
        {...shared}
        kind="secondary"
        label="Dismiss"
        busy={isPending && variables === 'dismiss'}
        onPress={() => mutate('dismiss')}
      />
      {sanctions.length > 0 && (
        <Button
          {...shared}
          label="Take action"
          busy={isPending && variables !== 'dismiss'}
          onPress={chooseSanction}
        />
      )}
    </View>
  );
}
