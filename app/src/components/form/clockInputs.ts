export interface ClockInputProps {
  /** A date is `YYYY-MM-DD` and a time is `HH:mm`. Neither is an instant, so no zone can shift it. */
  mode: 'date' | 'time';
  label: string;
  /** Empty while nothing is chosen. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}
