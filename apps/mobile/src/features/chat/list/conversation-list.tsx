import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { List } from '../../../components/layout/list';
import { EmptyState } from '../../../components/states/empty-state';
import { Loaded } from '../../../components/states/loaded';
import { goToTab } from '../../../core/routing/navigate';
import { size, space, themedStyles } from '../../../core/theme';
import { useNow } from '../../../core/time/use-now';
import { ConversationRow } from './conversation-row';
import { conversationsQuery } from './conversations';

function Rule(): ReactNode {
  return <View style={useStyles().rule} />;
}

export function ConversationList(): ReactNode {
  const query = useQuery(conversationsQuery);
  const now = useNow();

  return (
    <Loaded query={query}>
      {({ conversations }) => (
        <List
          data={conversations}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ConversationRow conversation={item} now={now} />}
          ItemSeparatorComponent={Rule}
          onRefresh={query.refetch}
          empty={
            <EmptyState
              icon="chatbubbles"
              title="No chats yet"
              body="Every event has a group chat. Join one and it shows up here."
              action={{ label: 'Find an event', onPress: () => goToTab('Map') }}
            />
          }
        />
      )}
    </Loaded>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  rule: {
    height: 1,
    marginLeft: size.touch + space.md,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
}));
