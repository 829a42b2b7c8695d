from trato.moderation.api import (
    operator_accounts,
    operator_reports,
    partner_applications,
    partners,
    reporting,
    summary,
)

urlpatterns = [
    *operator_accounts.urlpatterns,
    *operator_reports.urlpatterns,
    *partner_applications.urlpatterns,
    *partners.urlpatterns,
    *reporting.urlpatterns,
    *summary.urlpatterns,
]
