import { ManageListingScreen } from '../../screens/sell/ManageListingScreen';
import { PriceToolScreen } from '../../screens/sell/PriceToolScreen';
import { VehicleFormScreen } from '../../screens/sell/VehicleFormScreen';

export const sellRoutes = [
  {
    name: 'VehicleForm',
    path: 'vehicle-form',
    getComponent: () => VehicleFormScreen,
    // A swipe would leave the form, where going back means the previous step.
    options: { gestureEnabled: false },
  },
  {
    name: 'ManageListing',
    path: 'my-listings/:listingId',
    getComponent: () => ManageListingScreen,
  },
  { name: 'PriceTool', path: 'price-tool', getComponent: () => PriceToolScreen, isPublic: true },
];
