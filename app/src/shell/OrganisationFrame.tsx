import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AllSections, isShownTo, type Section } from '../navigation/section';
import { useNoticeToasts } from '../screens/notices/useNoticeToasts';
import { ConnectionBanner } from '../screens/sync/ConnectionBanner';
import { OfflinePrefetch } from './OfflinePrefetch';
import { UnsentSign } from '../screens/sync/UnsentSign';
import { useLiveUpdates } from '../services/stream/liveUpdates';
import { useMembership } from '../stores/session';
import { useLayout } from '../theme/useLayout';
import { LaterScreen } from './LaterScreen';
import { sections } from './sections';
import { Sidebar } from './Sidebar';
import { stackOptions, HiddenUnlessFocused } from './HiddenUnlessFocused';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();
const Stack = createNativeStackNavigator();

function SectionStack({ screens }: Section): ReactElement {
  const membership = useMembership();
  return (
    <Stack.Navigator screenOptions={stackOptions}>
      {screens
        .filter((screen) => isShownTo(membership, screen))
        .map(({ name, component: Shown }) => (
          <Stack.Screen key={name} name={name}>
            {() => (
              <HiddenUnlessFocused>
                {typeof Shown === 'string' ? <LaterScreen name={Shown} /> : <Shown />}
              </HiddenUnlessFocused>
            )}
          </Stack.Screen>
        ))}
    </Stack.Navigator>
  );
}

export function OrganisationFrame(): ReactElement {
  const membership = useMembership();
  const { isPhone } = useLayout();
  const { top, left, right } = useSafeAreaInsets();
  const shown = sections.filter((section) => isShownTo(membership, section));
  const Bar = isPhone ? TabBar : Sidebar;
  useLiveUpdates();
  useNoticeToasts();

  return (
    <AllSections value={sections}>
      <View style={{ flex: 1, paddingTop: top, paddingLeft: left, paddingRight: right }}>
        <ConnectionBanner />
        <UnsentSign />
        <OfflinePrefetch />
        <Tabs.Navigator
          backBehavior="history"
          screenOptions={{ headerShown: false, tabBarPosition: isPhone ? 'bottom' : 'left' }}
          tabBar={({ state }) => <Bar activeName={state.routes[state.index]?.name} />}
        >
          {shown.map((section) => (
            <Tabs.Screen key={section.name} name={section.name}>
              {() => <SectionStack {...section} />}
            </Tabs.Screen>
          ))}
        </Tabs.Navigator>
      </View>
    </AllSections>
  );
}
