import { OperatorCatalogScreen } from '../../screens/operator/OperatorCatalogScreen';
import { OperatorMakeScreen } from '../../screens/operator/OperatorMakeScreen';
import { OperatorPriceReferencesScreen } from '../../screens/operator/OperatorPriceReferencesScreen';
import { OperatorRatesScreen } from '../../screens/operator/OperatorRatesScreen';
import { ServicesScreen } from '../../screens/tools/ServicesScreen';
import { TransferCostScreen } from '../../screens/tools/TransferCostScreen';

export const catalogRoutes = [
  { name: 'Services', path: 'services', component: ServicesScreen, isPublic: true },
  { name: 'TransferCost', path: 'transfer-cost', component: TransferCostScreen, isPublic: true },
  { name: 'OperatorCatalog', path: 'operator/catalog', component: OperatorCatalogScreen },
  { name: 'OperatorMake', path: 'operator/catalog/:makeId', component: OperatorMakeScreen },
  {
    name: 'OperatorPriceReferences',
    path: 'operator/prices',
    component: OperatorPriceReferencesScreen,
  },
  { name: 'OperatorRates', path: 'operator/rates', component: OperatorRatesScreen },
];
