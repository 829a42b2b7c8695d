import { AdvisorApplicationScreen } from '../../screens/advisor/AdvisorApplicationScreen';
import { CreditApplicationFormScreen } from '../../screens/credit/CreditApplicationFormScreen';
import { CreditApplicationScreen } from '../../screens/credit/CreditApplicationScreen';
import { PaymentScheduleScreen } from '../../screens/credit/PaymentScheduleScreen';
import { OperatorLenderDeliveriesScreen } from '../../screens/operator/OperatorLenderDeliveriesScreen';

export const creditRoutes = [
  {
    name: 'PaymentSchedule',
    path: 'credit/schedule',
    getComponent: () => PaymentScheduleScreen,
    isPublic: true,
  },
  {
    name: 'CreditApplicationForm',
    path: 'credit/apply',
    getComponent: () => CreditApplicationFormScreen,
  },
  {
    name: 'CreditApplication',
    path: 'credit/applications/:applicationId',
    getComponent: () => CreditApplicationScreen,
  },
  {
    name: 'AdvisorApplication',
    path: 'advisor/applications/:responseId',
    getComponent: () => AdvisorApplicationScreen,
  },
  {
    name: 'OperatorLenderDeliveries',
    path: 'operator/lender-deliveries',
    getComponent: () => OperatorLenderDeliveriesScreen,
  },
];
