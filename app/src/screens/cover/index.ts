export { coverOnHome } from './section';
