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
    getComponent: () => DealerOffersScreen,
  },
  {
    name: 'Consignment',
    path: 'listings/:listingId/consignment',
    getComponent: () => ConsignmentScreen,
  },
  {
    name: 'ConsignmentInfo',
    path: 'consignment',
    getComponent: () => ConsignmentInfoScreen,
    isPublic: true,
  },
  { name: 'Showroom', path: 'showroom', getComponent: () => ShowroomScreen, isPublic: true },
  { name: 'MyInquiries', path: 'inquiries', getComponent: () => MyInquiriesScreen },
  {
    name: 'OperatorConsignments',
    path: 'operator/consignments',
    getComponent: () => OperatorConsignmentsScreen,
  },
  {
    name: 'OperatorShowroom',
    path: 'operator/showroom',
    getComponent: () => OperatorShowroomScreen,
  },
  {
    name: 'OperatorInquiries',
    path: 'operator/inquiries',
    getComponent: () => OperatorInquiriesScreen,
  },
];
