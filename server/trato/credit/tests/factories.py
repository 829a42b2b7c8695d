from decimal import Decimal

import factory
from django.utils import timezone

from trato.accounts.models import Partner
from trato.accounts.tests.factories import PartnerFactory, UserFactory
from trato.core.text import normalize_search_text
from trato.credit.models import CreditApplication, LenderResponse
from trato.credit.selectors import list_active_lenders


class LenderFactory(PartnerFactory):
    kind = Partner.Kind.LENDER


class CreditApplicationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CreditApplication

    user = factory.SubFactory(UserFactory)
    full_name = factory.SelfAttribute("user.full_name")
    id_type = factory.SelfAttribute("user.id_type")
    id_number = factory.SelfAttribute("user.id_number")
    search_name = factory.LazyAttribute(lambda row: normalize_search_text(row.full_name))
    vehicle_price = 62_500_000
    down_payment = 12_500_000
    amount = 50_000_000
    term_months = 60
    employment = "employee"
    monthly_income = 6_400_000
    monthly_debts = 600_000
    consent_at = factory.LazyFunction(timezone.now)
    consent_version = "2027-01"
    consent_lender_names = ("Banco Ceiba",)
    credit_bureau_consent = True


class LenderResponseFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LenderResponse

    class Params:
        approved = factory.Trait(
            status="approved",
            approved_amount=50_000_000,
            approved_monthly_rate=Decimal("1.40"),
            approved_term_months=60,
        )

    application = factory.SubFactory(CreditApplicationFactory)
    partner = factory.SubFactory(LenderFactory)


def build_application_body(**overrides):
    """A valid body for POST /credit/applications whose consent names every active lender."""
    return {
        "vehicle_price": 62_500_000,
        "down_payment": 12_500_000,
        "amount": 50_000_000,
        "term_months": 60,
        "employment": "employee",
        "monthly_income": 6_400_000,
        "monthly_debts": 600_000,
        "consent": True,
        "consent_version": "2027-01",
        "lender_ids": [str(lender.id) for lender in list_active_lenders()],
        **overrides,
    }


def build_approval_body(**overrides):
    return {
        "version": 1,
        "status": "approved",
        "message": "Tu crédito quedó aprobado.",
        "approved_amount": 45_000_000,
        "approved_monthly_rate": 1.4,
        "approved_term_months": 48,
        **overrides,
    }
