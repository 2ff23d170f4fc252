import { LINK_PATH } from '@gig/core/accounts/schemas';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import type { RootParams } from '../navigation/routes';
import { serverUrl } from '../services/device/serverUrl';
import { sections } from './sections';

const sectionPaths = sections.map(({ name, screens }) => [
  name,
  {
    initialRouteName: screens[0].name,
    screens: Object.fromEntries(screens.map((screen) => [screen.name, screen.path])),
  },
]);

export const linking: LinkingOptions<RootParams> = {
  prefixes: [createURL('/'), serverUrl],
  // A phone's path keeps the fragment, where a sign-in link has its token. That must not become a parameter.
  getStateFromPath: (path, options) => getStateFromPath(path.replace(/#.*/, ''), options),
  config: {
    screens: {
      signIn: 'sign-in',
      signUp: 'sign-up',
      signInLink: LINK_PATH,
      signInCard: 'card',
      join: 'join',
      createOrganisation: 'new-organisation',
      accessRemoved: 'access-removed',
      organisation: { screens: Object.fromEntries(sectionPaths) },
    },
  },
};
