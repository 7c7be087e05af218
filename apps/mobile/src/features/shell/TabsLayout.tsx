import { Redirect } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBarHeightContext } from '@/components';
import type { QueryContext } from '@/database';
import { useLocalQuery } from '@/providers/useLocalQuery';
import { TAB_BAR_HEIGHT, TAB_NAMES, TabBar, useIsKeyboardVisible } from './TabBar';

async function hasAnyGoal({ reader }: QueryContext): Promise<boolean> {
  return (await reader.listRecords('goal')).length > 0;
}

export function TabsLayout(): ReactElement | null {
  const query = useLocalQuery(['hasAnyGoal'], hasAnyGoal);
  const isKeyboardVisible = useIsKeyboardVisible();

  if (query.isPending) return null;
  if (query.data === false) return query.isStale ? null : <Redirect href="/onboarding" />;
  return (
    <TabBarHeightContext value={isKeyboardVisible ? 0 : TAB_BAR_HEIGHT}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => !isKeyboardVisible && <TabBar {...props} />}>
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </TabBarHeightContext>
  );
}
