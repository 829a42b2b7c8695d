"""Invented lenders, and applications in every status."""

from decimal import Decimal
from typing import Any

from django.utils import timezone

from dev.logins import get_or_create_login
from dev.seed.tables import rewind_clock_by
from trato.accounts.models import Partner, User
from trato.credit.api.applicant import CONSENT_VERSIONS
from trato.credit.models import CreditApplication, LenderResponse
from trato.credit.selectors import list_active_lenders
from trato.credit.services import applications
from trato.credit.services.responses import answer_application
from trato.credit.tasks import expire_inactive_applications
from trato.notifications.models import Notification

QUESTION = "¿Cuánto llevas en tu empleo actual?"
REJECTION = "Por ahora la cuota supera tu capacidad de pago. Con más cuota inicial lo revisamos."

# Full name, amount, term in months, employment, monthly income, monthly debts.
APPLICANTS = [
    ("Valentina Ospina Cárdenas", 38_000_000, 48, "employee", 5_200_000, 450_000),
    ("Sebastián Quintero", 72_000_000, 72, "selfEmployed", 6_500_000, 1_900_000),
    ("María Fernanda Peñaloza Buitrago", 9_500_000, 24, "employee", 2_300_000, 0),
    ("Héctor Iván Zúñiga", 45_000_000, 60, "pensioner", 4_100_000, 300_000),
    ("Daniela Mosquera", 56_000_000, 60, "employee", 7_800_000, 820_000),
    ("Óscar Beltrán", 120_000_000, 84, "selfEmployed", 14_000_000, 2_400_000),
    ("Natalia Arango", 64_000_000, 60, "other", 2_900_000, 1_100_000),
    ("Felipe Cuéllar", 30_000_000, 36, "employee", 4_600_000, 200_000),
]


def seed_credit() -> None:
    camila = User.objects.get(email="asesora@trato.example")
    esteban = create_advisor("Esteban Pardo", "Banco Ceiba", number=1)
    paola = create_advisor("Paola Cifuentes", "Financiera Guadua", number=2)
    ricardo = create_advisor("Ricardo Lozano", "Crédito Arrayán", number=3)
    # With no advisor this lender is unreachable, so the operator has requests to follow up.
    Partner.objects.create(kind=Partner.Kind.LENDER, name="Cooperativa Yarumo")

    seed_buyer_history(camila=camila, paola=paola, ricardo=ricardo)
    seed_advisor_queue(camila=camila, esteban=esteban)
    Notification.objects.filter(lender_responses__isnull=False).update(
        delivered_at=timezone.now(), next_attempt_at=None
    )


def seed_buyer_history(*, camila: User, paola: User, ricardo: User) -> None:
    buyer = User.objects.get(email="comprador@trato.example")
    with rewind_clock_by(days=120):
        cancelled = submit_application(buyer, 80_000_000, 72, "employee", 6_000_000, 600_000)
        applications.cancel_application(user=buyer, application_id=cancelled.id)
    with rewind_clock_by(days=75):
        expired = submit_application(buyer, 65_000_000, 60, "employee", 6_000_000, 600_000)
        send_answer(expired, paola, "rejected", REJECTION)
    with rewind_clock_by(days=44):
        expire_inactive_applications()
    with rewind_clock_by(days=2):
        current = submit_application(buyer, 50_000_000, 60, "employee", 6_400_000, 600_000)
    with rewind_clock_by(days=1):
        send_approval(current, camila, monthly_rate="1.40")
        send_approval(current, ricardo, monthly_rate="1.62")
        send_answer(current, paola, "needsInfo", QUESTION)


def seed_advisor_queue(*, camila: User, esteban: User) -> None:
    submitted = []
    for index, (full_name, *finances) in enumerate(APPLICANTS):
        user = get_or_create_login(
            contact=f"solicitante{index}@trato.example",
            full_name=full_name,
            id_number=f"10{index + 31}48172{index}",
            phone=f"+57300000041{index}",
        )
        with rewind_clock_by(hours=3 + 9 * index):
            submitted.append(submit_application(user, *finances))

    *_, taken, replied, chosen, rejected, questioned = submitted
    send_answer(taken, esteban, "reviewing", "Recibí tu solicitud. Hoy mismo te cuento.")
    response = send_answer(replied, camila, "needsInfo", QUESTION)
    applications.reply_to_lender(
        user=replied.user, response_id=response.id, text="Cuatro años, con contrato indefinido."
    )
    response = send_approval(chosen, camila, monthly_rate="1.29")
    applications.choose_approval(user=chosen.user, response_id=response.id)
    send_answer(rejected, esteban, "rejected", REJECTION)
    send_answer(questioned, camila, "needsInfo", "¿Tu contrato es a término fijo o indefinido?")


def create_advisor(full_name: str, partner_name: str, *, number: int) -> User:
    return get_or_create_login(
        contact=f"asesor{number}@trato.example",
        full_name=full_name,
        id_number=f"103040506{number}",
        phone=f"+57300000040{number}",
        role=User.Role.ADVISOR,
        partner_name=partner_name,
    )


def submit_application(user: User, *finances: Any) -> CreditApplication:
    amount, term_months, employment, monthly_income, monthly_debts = finances
    down_payment = amount // 4
    return applications.submit_application(
        user=user,
        vehicle_price=amount + down_payment,
        down_payment=down_payment,
        amount=amount,
        term_months=term_months,
        employment=employment,
        monthly_income=monthly_income,
        monthly_debts=monthly_debts,
        lender_ids=[lender.id for lender in list_active_lenders()],
        consent_version=CONSENT_VERSIONS[-1],
        credit_bureau_consent=True,
    )


def send_answer(
    application: CreditApplication, advisor: User, status: str, message: str, **terms: Any
) -> LenderResponse:
    response = application.responses.get(partner=advisor.partner)
    answer_application(
        advisor=advisor,
        response_id=response.id,
        version=response.version,
        status=status,
        message=message,
        **terms,
    )
    return response


def send_approval(
    application: CreditApplication, advisor: User, *, monthly_rate: str
) -> LenderResponse:
    return send_answer(
        application,
        advisor,
        "approved",
        "Tu crédito quedó aprobado. Llámame y agendamos la firma.",
        approved_amount=application.amount,
        approved_monthly_rate=Decimal(monthly_rate),
        approved_term_months=application.term_months,
    )
