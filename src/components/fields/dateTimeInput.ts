import { createContext, type ComponentType } from 'react';

import type { LocalDate } from '@/domain/localDate';

export type DateTimeInputProps = {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: LocalDate;
  maximumDate?: LocalDate;
  onChange: (value: string) => void;
};

export type DateTimeInputComponent = ComponentType<DateTimeInputProps>;

/** Holds the input that the entry point passed to `AppRoot`. */
export const DateTimeInputContext = createContext<DateTimeInputComponent | null>(null);
