"""The seller's legal declaration, in the words of the shared page."""

from dataclasses import dataclass

from django.utils import timezone

from trato.marketplace.models import Listing


@dataclass(frozen=True)
class Paper:
    label: str
    is_clear: bool


def list_declared_papers(listing: Listing) -> list[Paper]:
    today = timezone.localdate()
    certificates = [
        (listing.soat_expires_on, "SOAT vigente", "SOAT vencido"),
        (listing.roadworthiness_expires_on, "Técnico-mecánica vigente", "Técnico-mecánica vencida"),
    ]
    debts = [
        (listing.has_lien, "Sin prenda", "Con prenda"),
        (listing.has_unpaid_fines, "Sin multas", "Con multas"),
        (listing.has_unpaid_taxes, "Impuestos al día", "Debe impuestos"),
    ]
    return [
        *(
            Paper(clear_label, True) if expiry_date >= today else Paper(problem_label, False)
            for expiry_date, clear_label, problem_label in certificates
            if expiry_date is not None
        ),
        *(
            Paper(problem_label, False) if has_debt else Paper(clear_label, True)
            for has_debt, clear_label, problem_label in debts
            if has_debt is not None
        ),
    ]
