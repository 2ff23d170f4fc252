export { PeriodPicker } from './PeriodPicker';
export { PaySettingsSheet } from './settings/PaySettingsSheet';
