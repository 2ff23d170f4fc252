import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { CreateOrganisationScreen } from '../screens/accounts/CreateOrganisationScreen';
import { JoinScreen } from '../screens/accounts/JoinScreen';
import { OpeningScreen } from '../screens/accounts/OpeningScreen';
import { SignInLinkScreen } from '../screens/accounts/SignInLinkScreen';
import { SignInScreen } from '../screens/accounts/SignInScreen';
import { SignUpScreen } from '../screens/accounts/SignUpScreen';
import { logForCrashes, setCrashMember } from '../services/device/crashReports';
import { usePendingInvite } from '../stores/pendingInvite';
import { currentMembership, MembershipContext, useSession } from '../stores/session';
import { useTheme } from '../theme/useTheme';
import { navigationRef } from '../navigation/go';
import { landingState } from '../navigation/landing';
import { LaterScreen } from './LaterScreen';
import { linking } from './linking';
import { OrganisationFrame } from './OrganisationFrame';

const Stack = createNativeStackNavigator();
const AccessRemovedScreen = (): ReactElement => <LaterScreen name="AccessRemovedScreen" />;
const SignInCardScreen = (): ReactElement => <LaterScreen name="SignInCardScreen" />;

/** Decides who sees what. A screen that does not fit the person's state does not exist, so no link can reach it. */
export function RootNavigator({ ignoreLink }: { ignoreLink: boolean }): ReactElement {
  const { colors, isDark } = useTheme();
  const isSignedIn = useSession((session) => session.token !== null);
  const hasAccount = useSession((session) => session.account !== null);
  const membership = useSession(currentMembership);
  const { id: memberId, status } = membership?.member ?? {};
  const isInvited = usePendingInvite((invite) => invite.code !== null);
  useEffect(() => setCrashMember(memberId), [memberId]);

  const base = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...base,
    colors: { ...base.colors, background: colors.page, card: colors.card, primary: colors.accent },
  };

  // When the state changes, the screens of the old one go and the first that is left opens.
  const stateKey = `${isSignedIn} ${memberId} ${status}`;
  const join = <Stack.Screen name="join" component={JoinScreen} navigationKey={stateKey} />;

  if (isSignedIn && !hasAccount) return <OpeningScreen />;
  return (
    <MembershipContext value={membership}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        initialState={ignoreLink ? landingState() : undefined}
        onStateChange={() => logForCrashes(`Opened ${navigationRef.getCurrentRoute()?.name}`)}
        documentTitle={{ enabled: false }}
      >
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        >
          {!isSignedIn && <Stack.Screen name="signIn" component={SignInScreen} />}
          {!isSignedIn && <Stack.Screen name="signUp" component={SignUpScreen} />}
          {isInvited && join}
          {status === 'active' && (
            <Stack.Screen name="organisation" component={OrganisationFrame} navigationKey={memberId} />
          )}
          {status === 'deactivated' && <Stack.Screen name="accessRemoved" component={AccessRemovedScreen} />}
          {!isInvited && join}
          {isSignedIn && (
            <Stack.Screen
              name="createOrganisation"
              component={CreateOrganisationScreen}
              navigationKey={stateKey}
            />
          )}
          <Stack.Screen name="signInLink" component={SignInLinkScreen} />
          <Stack.Screen name="signInCard" component={SignInCardScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </MembershipContext>
  );
}
