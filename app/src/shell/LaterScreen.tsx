// A phone has the code of every screen with it.
export { NamedScreen as LaterScreen } from './laterScreens';

export function fetchLaterScreens(): void {}
