import { PROFILE_LIMITS } from '@hereabouts/contract';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { TextField } from '../../components/forms/text-field';
import { List } from '../../components/layout/list';
import { EmptyState } from '../../components/states/empty-state';
import { Loaded } from '../../components/states/loaded';
import { space } from '../../core/theme';
import { useSettled } from '../../core/use-settled';
import { useSuspensions } from './queues';
import { SuspendedRow } from './suspended-row';

export function SuspendedList(): ReactNode {
  const [typed, setTyped] = useState('');
  const name = useSettled(typed.trim());
  const query = useSuspensions(name);
  const { suspensions = [], total = 0 } = query.data ?? {};

  const empty = name ? (
    <EmptyState icon="search" title="No one by that name" body="Try a part of the name." />
  ) : (
    <EmptyState
      icon="lock-open"
      title="No one is suspended"
      body="Members are suspended from a report."
    />
  );

  return (
    <>
      <View style={{ paddingHorizontal: space.gutter, paddingTop: space.sm }}>
        <TextField
          label="Find by name"
          hint={
            total > suspensions.length ? `The latest ${suspensions.length} of ${total}` : undefined
          }
          value={typed}
          limit={PROFILE_LIMITS.displayName.max}
          autoCorrect={false}
          returnKeyType="search"
          onChangeText={setTyped}
        />
      </View>
      <Loaded query={query}>
        {() => (
          <List
            data={suspensions}
            keyExtractor={({ member }) => member.id}
            keyboardDismissMode="on-drag"
            renderItem={({ item }) => <SuspendedRow key={item.member.id} {...item} />}
            onRefresh={query.refetch}
            empty={empty}
          />
        )}
      </Loaded>
    </>
  );
}
