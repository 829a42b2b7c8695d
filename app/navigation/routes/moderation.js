import { OperatorAccountsScreen } from '../../screens/operator/OperatorAccountsScreen';
import { OperatorPartnerApplicationScreen } from '../../screens/operator/OperatorPartnerApplicationScreen';
import { OperatorPartnerScreen } from '../../screens/operator/OperatorPartnerScreen';
import { OperatorPartnersScreen } from '../../screens/operator/OperatorPartnersScreen';
import { OperatorReportScreen } from '../../screens/operator/OperatorReportScreen';
import { OperatorReportsScreen } from '../../screens/operator/OperatorReportsScreen';
import { PartnerApplicationScreen } from '../../screens/partners/PartnerApplicationScreen';
import { ClaimPlateScreen } from '../../screens/reports/ClaimPlateScreen';
import { ReportListingScreen } from '../../screens/reports/ReportListingScreen';

export const moderationRoutes = [
  {
    name: 'ReportListing',
    path: 'listings/:listingId/report',
    getComponent: () => ReportListingScreen,
  },
  { name: 'ClaimPlate', path: 'plates/:plate/claim', getComponent: () => ClaimPlateScreen },
  {
    name: 'PartnerApplication',
    path: 'partner-application',
    getComponent: () => PartnerApplicationScreen,
  },
  {
    name: 'OperatorPartners',
    path: 'operator/partners',
    getComponent: () => OperatorPartnersScreen,
  },
  {
    name: 'OperatorPartner',
    path: 'operator/partners/:partnerId',
    getComponent: () => OperatorPartnerScreen,
  },
  {
    name: 'OperatorPartnerApplication',
    path: 'operator/partner-applications/:applicationId',
    getComponent: () => OperatorPartnerApplicationScreen,
  },
  {
    name: 'OperatorAccounts',
    path: 'operator/accounts',
    getComponent: () => OperatorAccountsScreen,
  },
  { name: 'OperatorReports', path: 'operator/reports', getComponent: () => OperatorReportsScreen },
  {
    name: 'OperatorReport',
    path: 'operator/reports/:reportId',
    getComponent: () => OperatorReportScreen,
  },
];
