import { localBilling } from './localBilling';

export const billing = localBilling();
