export { CallButton } from './CallButton';
