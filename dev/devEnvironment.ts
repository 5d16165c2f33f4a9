import type { DateTimeInputComponent } from '@/components/fields/dateTimeInput';
import type { Services } from '@/services/services';

import type { PurchaseStorage } from './fakeBilling';

/** What differs between the dev entry on a phone and in a browser. */
export type DevEnvironment = {
  platformServices: Omit<Services, 'billingService'>;
  purchaseStorage: PurchaseStorage;
  dateTimeInput: DateTimeInputComponent;
};
