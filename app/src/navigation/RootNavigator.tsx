import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessRemovedScreen } from '../screens/auth/AccessRemovedScreen';
import { CreateOrganisationScreen } from '../screens/auth/CreateOrganisationScreen';
import { JoinScreen } from '../screens/auth/JoinScreen';
import { OpeningScreen } from '../screens/auth/OpeningScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { currentMembership, MembershipContext, useSession } from '../stores/session';
import { useTheme } from '../theme/useTheme';
import { navigationRef } from './go';
import { linking } from './linking';
import { OrganisationFrame } from './OrganisationFrame';

const Stack = createNativeStackNavigator();

/** Decides who sees what. A screen that does not fit the person's state does not exist, so no link can reach it. */
export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const isSignedIn = useSession((session) => session.token !== null);
  const hasAccount = useSession((session) => session.account !== null);
  const membership = useSession(currentMembership);
  const status = membership?.member.status;

  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.page, card: colors.card, primary: colors.accent },
  };

  if (isSignedIn && !hasAccount) return <OpeningScreen />;
  return (
    <MembershipContext value={membership}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: () => t('common.appName') }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        >
          {!isSignedIn && <Stack.Screen name="signIn" component={SignInScreen} />}
          {!isSignedIn && <Stack.Screen name="signUp" component={SignUpScreen} />}
          {status === 'active' && (
            <Stack.Screen
              name="organisation"
              component={OrganisationFrame}
              navigationKey={membership?.member.id}
            />
          )}
          {status === 'deactivated' && <Stack.Screen name="accessRemoved" component={AccessRemovedScreen} />}
          {isSignedIn && (
            <Stack.Group navigationKey={`${membership?.member.id} ${status}`}>
              <Stack.Screen name="join" component={JoinScreen} />
              <Stack.Screen name="createOrganisation" component={CreateOrganisationScreen} />
            </Stack.Group>
          )}
        </Stack.Navigator>
      </NavigationContainer>
    </MembershipContext>
  );
}
