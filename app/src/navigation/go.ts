import {
  CommonActions,
  createNavigationContainerRef,
  useNavigation,
  useRoute,
} from '@react-navigation/native';
import type { ScreenName, ScreenParams } from './routes';

export const navigationRef = createNavigationContainerRef();

type ParamsArgument<Name extends ScreenName> = undefined extends ScreenParams[Name]
  ? [params?: ScreenParams[Name]]
  : [params: ScreenParams[Name]];

/** Opens any screen from anywhere, over the root of its own section. */
export function go<Name extends ScreenName>(name: Name, ...[params]: ParamsArgument<Name>): void {
  const [section] = name.split('.');
  const inSection = { screen: name, params, initial: false, pop: true };
  navigationRef.dispatch(
    CommonActions.navigate('organisation', { screen: section, params: inSection }, { pop: true }),
  );
}

type Params<Name extends ScreenName> = NonNullable<ScreenParams[Name]>;

/** The screen's parameters, and the way to change some. They live in the URL, so they survive a reload. */
export function useScreenParams<Name extends ScreenName>(): [
  Params<Name>,
  (changes: Partial<Params<Name>>) => void,
] {
  const { params = {}, key } = useRoute();
  const navigation = useNavigation();
  return [
    params as Params<Name>,
    (changes) => navigation.dispatch({ ...CommonActions.setParams(changes), source: key }),
  ];
}
