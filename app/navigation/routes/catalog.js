import { OperatorCatalogScreen } from '../../screens/operator/OperatorCatalogScreen';
import { OperatorMakeScreen } from '../../screens/operator/OperatorMakeScreen';
import { OperatorPriceReferencesScreen } from '../../screens/operator/OperatorPriceReferencesScreen';
import { OperatorRatesScreen } from '../../screens/operator/OperatorRatesScreen';
import { ServicesScreen } from '../../screens/tools/ServicesScreen';
import { TransferCostScreen } from '../../screens/tools/TransferCostScreen';

export const catalogRoutes = [
  { name: 'Services', path: 'services', getComponent: () => ServicesScreen, isPublic: true },
  {
    name: 'TransferCost',
    path: 'transfer-cost',
    getComponent: () => TransferCostScreen,
    isPublic: true,
  },
  { name: 'OperatorCatalog', path: 'operator/catalog', getComponent: () => OperatorCatalogScreen },
  {
    name: 'OperatorMake',
    path: 'operator/catalog/:makeId',
    getComponent: () => OperatorMakeScreen,
  },
  {
    name: 'OperatorPriceReferences',
    path: 'operator/prices',
    getComponent: () => OperatorPriceReferencesScreen,
  },
  { name: 'OperatorRates', path: 'operator/rates', getComponent: () => OperatorRatesScreen },
];
