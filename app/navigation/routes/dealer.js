import { DealerOffersScreen } from '../../screens/dealer/DealerOffersScreen';
import { OperatorConsignmentsScreen } from '../../screens/operator/OperatorConsignmentsScreen';
import { OperatorInquiriesScreen } from '../../screens/operator/OperatorInquiriesScreen';
import { OperatorShowroomScreen } from '../../screens/operator/OperatorShowroomScreen';
import { ConsignmentInfoScreen } from '../../screens/showroom/ConsignmentInfoScreen';
import { ConsignmentScreen } from '../../screens/showroom/ConsignmentScreen';
import { MyInquiriesScreen } from '../../screens/showroom/MyInquiriesScreen';
import { ShowroomScreen } from '../../screens/showroom/ShowroomScreen';

export const dealerRoutes = [
  {
    name: 'DealerOffers',
    path: 'listings/:listingId/dealer-offers',
    component: DealerOffersScreen,
  },
  { name: 'Consignment', path: 'listings/:listingId/consignment', component: ConsignmentScreen },
  {
    name: 'ConsignmentInfo',
    path: 'consignment',
    component: ConsignmentInfoScreen,
    isPublic: true,
  },
  { name: 'Showroom', path: 'showroom', component: ShowroomScreen, isPublic: true },
  { name: 'MyInquiries', path: 'inquiries', component: MyInquiriesScreen },
  {
    name: 'OperatorConsignments',
    path: 'operator/consignments',
    component: OperatorConsignmentsScreen,
  },
  { name: 'OperatorShowroom', path: 'operator/showroom', component: OperatorShowroomScreen },
  { name: 'OperatorInquiries', path: 'operator/inquiries', component: OperatorInquiriesScreen },
];
