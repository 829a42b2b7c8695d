import { OperatorPartnerApplicationScreen } from '../../screens/operator/OperatorPartnerApplicationScreen';
import { OperatorPartnerScreen } from '../../screens/operator/OperatorPartnerScreen';
import { OperatorPartnersScreen } from '../../screens/operator/OperatorPartnersScreen';
import { OperatorReportScreen } from '../../screens/operator/OperatorReportScreen';
import { OperatorReportsScreen } from '../../screens/operator/OperatorReportsScreen';
import { PartnerApplicationScreen } from '../../screens/partners/PartnerApplicationScreen';
import { ClaimPlateScreen } from '../../screens/reports/ClaimPlateScreen';
import { ReportListingScreen } from '../../screens/reports/ReportListingScreen';

export const moderationRoutes = [
  { name: 'ReportListing', path: 'listings/:listingId/report', component: ReportListingScreen },
  { name: 'ClaimPlate', path: 'plates/:plate/claim', component: ClaimPlateScreen },
  { name: 'PartnerApplication', path: 'partner-application', component: PartnerApplicationScreen },
  { name: 'OperatorPartners', path: 'operator/partners', component: OperatorPartnersScreen },
  {
    name: 'OperatorPartner',
    path: 'operator/partners/:partnerId',
    component: OperatorPartnerScreen,
  },
  {
    name: 'OperatorPartnerApplication',
    path: 'operator/partner-applications/:applicationId',
    component: OperatorPartnerApplicationScreen,
  },
  { name: 'OperatorReports', path: 'operator/reports', component: OperatorReportsScreen },
  { name: 'OperatorReport', path: 'operator/reports/:reportId', component: OperatorReportScreen },
];
