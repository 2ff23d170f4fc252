export { YearStepper } from './YearStepper';
