import type { NavigatorScreenParams, ParamListBase } from '@react-navigation/native';

/**
 * Each screen's parameters, all of them text as they are kept in the URL. A section adds its own screens here,
 * each named `section.screen`.
 */
// eslint-disable-next-line @typescript-eslint/no-empty-object-type -- The sections add to it.
export interface ScreenParams {}

export type ScreenName = keyof ScreenParams;

type SectionOf<Name> = Name extends `${infer Section}.${string}` ? Section : never;
export type SectionName = SectionOf<ScreenName>;

type Outside =
  'signIn' | 'signUp' | 'signInLink' | 'signInCard' | 'join' | 'createOrganisation' | 'accessRemoved';
export type RootParams = Record<Outside, object | undefined> & {
  organisation: NavigatorScreenParams<ParamListBase>;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation reads the root's screens from here.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootParams {}
  }
}
