import type { FieldProps } from './FieldFrame';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** `2027-01-06` or `14:22`. A browser gives an empty text while part of it is missing. */
  value: string;
  onChange: (value: string) => void;
}
