import { AdvisorApplicationScreen } from '../../screens/advisor/AdvisorApplicationScreen';
import { CreditApplicationFormScreen } from '../../screens/credit/CreditApplicationFormScreen';
import { CreditApplicationScreen } from '../../screens/credit/CreditApplicationScreen';
import { PaymentScheduleScreen } from '../../screens/credit/PaymentScheduleScreen';
import { OperatorLenderDeliveriesScreen } from '../../screens/operator/OperatorLenderDeliveriesScreen';

export const creditRoutes = [
  {
    name: 'PaymentSchedule',
    path: 'credit/schedule',
    component: PaymentScheduleScreen,
    isPublic: true,
  },
  { name: 'CreditApplicationForm', path: 'credit/apply', component: CreditApplicationFormScreen },
  {
    name: 'CreditApplication',
    path: 'credit/applications/:applicationId',
    component: CreditApplicationScreen,
  },
  {
    name: 'AdvisorApplication',
    path: 'advisor/applications/:responseId',
    component: AdvisorApplicationScreen,
  },
  {
    name: 'OperatorLenderDeliveries',
    path: 'operator/lender-deliveries',
    component: OperatorLenderDeliveriesScreen,
  },
];
