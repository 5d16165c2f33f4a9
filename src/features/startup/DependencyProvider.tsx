import type { ReactNode } from 'react';

import {
  DateTimeInputContext,
  type DateTimeInputComponent,
} from '@/components/fields/dateTimeInput';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/state/runtimeContext';

export type Dependencies = {
  services: Services;
  dateTimeInput: DateTimeInputComponent;
};

type Props = Dependencies & {
  children: ReactNode;
};

export function DependencyProvider({ services, dateTimeInput, children }: Props): ReactNode {
  return (
    <ServicesContext value={services}>
      <DateTimeInputContext value={dateTimeInput}>{children}</DateTimeInputContext>
    </ServicesContext>
  );
}
