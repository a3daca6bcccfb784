import { type Dispatch, type SetStateAction, useEffect, useState } from 'react';

import { HomeHeader, Screen, SegmentedSwitch } from '../components';
import { useSession } from '../hooks';
import { getAudiences, getHeaderActions, getHomeLists } from './routeRegistry';
import type { HomeList, HomeListName, ScreenProps } from './types';

type BadgeCounts = Partial<Record<HomeListName, number>>;

type ListSubscriptionProps = {
  list: HomeList;
  setBadgeCounts: Dispatch<SetStateAction<BadgeCounts>>;
};

/** Runs one list's hooks. It is a component because the set of lists changes with the user's role. */
function ListSubscription({ list, setBadgeCounts }: ListSubscriptionProps) {
  list.usePrefetch?.();
  const badgeCount = list.useBadgeCount?.();
  useEffect(() => {
    setBadgeCounts((counts) => ({ ...counts, [list.name]: badgeCount }));
  }, [list.name, badgeCount, setBadgeCounts]);
  return null;
}

export function HomeScreen({ navigation, route }: ScreenProps<'Home'>) {
  const session = useSession();
  const [badgeCounts, setBadgeCounts] = useState<BadgeCounts>({});
  const lists = getHomeLists(getAudiences(session));
  const selectedList = lists.find((list) => list.name === route.params?.list) ?? lists[0];

  const header = (
    <HomeHeader
      organisationName={session.organisation.name}
      title={selectedList?.getTitle() ?? ''}
      userName={session.user.displayName}
      onOpenSettings={() => navigation.navigate('Settings')}
      bell={getHeaderActions().map((HeaderAction, index) => (
        <HeaderAction key={index} />
      ))}
    >
      {selectedList && lists.length > 1 && (
        <SegmentedSwitch
          segments={lists.map((list) => ({
            value: list.name,
            label: list.getLabel(),
            count: badgeCounts[list.name],
          }))}
          value={selectedList.name}
          onChange={(list) => navigation.setParams({ list })}
        />
      )}
    </HomeHeader>
  );

  return (
    <Screen header={header}>
      {selectedList && <selectedList.component key={selectedList.name} />}
      {lists.map((list) => (
        <ListSubscription
          key={`${list.name}Subscription`}
          list={list}
          setBadgeCounts={setBadgeCounts}
        />
      ))}
    </Screen>
  );
}
