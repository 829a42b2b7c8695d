"""Sample partner applications and reports, all waiting for the operator but one."""

from dev.seed.tables import get_user, read_rows, rewind_clock
from trato.catalog.models import City
from trato.marketplace.models import Listing
from trato.moderation.services.partner_applications import submit_partner_application
from trato.moderation.services.report_decisions import dismiss_report
from trato.moderation.services.reporting import report_listing


def seed_moderation() -> None:
    _seed_partner_applications()
    _seed_reports()


def _seed_partner_applications() -> None:
    for row in read_rows("partner_applications.csv"):
        with rewind_clock(row):
            submit_partner_application(
                applicant=get_user(row["username"]),
                kind=row["kind"],
                company_name=row["company_name"],
                tax_id=row["tax_id"],
                city=City.objects.get(name=row["city"]),
                message=row["message"],
            )


def _seed_reports() -> None:
    for row in read_rows("reports.csv"):
        with rewind_clock(row):
            report = report_listing(
                reporter=get_user(row["username"]),
                listing_id=Listing.objects.get(plate=row["plate"]).id,
                category=row["category"],
                details=row["details"],
            )
            if row["dismissal_reason"]:
                dismiss_report(
                    operator=get_user("operador"),
                    report_id=report.id,
                    reason=row["dismissal_reason"],
                )
