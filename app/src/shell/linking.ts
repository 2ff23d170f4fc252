import { LINK_PATH } from '@gig/core/accounts/schemas';
import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
} from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { serverUrl } from '../services/device/serverUrl';
import { sections } from './sections';

const sectionPaths = sections.map(({ name, screens }) => [
  name,
  {
    initialRouteName: screens[0].name,
    screens: Object.fromEntries(screens.map((screen) => [screen.name, screen.path])),
  },
]);

type Outside = 'signIn' | 'signUp' | 'signInLink' | 'join' | 'createOrganisation' | 'accessRemoved';
type RootParams = Record<Outside, object | undefined> & {
  organisation: NavigatorScreenParams<ParamListBase>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the root's screens from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/'), serverUrl],
  // A phone's path keeps the fragment, where a sign-in link has its token. That must not become a parameter.
  getStateFromPath: (path, options) => getStateFromPath(path.replace(/#.*/, ''), options),
  config: {
    screens: {
      signIn: 'sign-in',
      signUp: 'sign-up',
      signInLink: LINK_PATH,
      join: 'join',
      createOrganisation: 'new-organisation',
      accessRemoved: 'access-removed',
      organisation: { screens: Object.fromEntries(sectionPaths) },
    },
  },
};
