import { ManageListingScreen } from '../../screens/sell/ManageListingScreen';
import { PriceToolScreen } from '../../screens/sell/PriceToolScreen';
import { VehicleFormScreen } from '../../screens/sell/VehicleFormScreen';

export const sellRoutes = [
  {
    name: 'VehicleForm',
    path: 'vehicle-form',
    component: VehicleFormScreen,
    // A swipe would leave the form, where going back means the previous step.
    options: { gestureEnabled: false },
  },
  { name: 'ManageListing', path: 'my-listings/:listingId', component: ManageListingScreen },
  { name: 'PriceTool', path: 'price-tool', component: PriceToolScreen, isPublic: true },
];
