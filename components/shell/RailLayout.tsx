import { Tabs } from 'expo-router/js-tabs';

import { NavRail } from './NavRail';

export function RailLayout() {
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: 'left' }}
      tabBar={({ state, navigation }) => (
        <NavRail
          activeRouteName={state.routes[state.index]?.name}
          onSelect={(routeName) => navigation.navigate(routeName)}
        />
      )}
    >
      {/* Back returns to the first screen, so Overview is declared first. */}
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
