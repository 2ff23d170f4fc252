export { KioskRows } from './KioskRows';
