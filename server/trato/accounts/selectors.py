from uuid import UUID

from django.db.models import QuerySet

from trato.accounts.models import User
from trato.core.messaging import is_email


def get_contact_field_name(contact: str) -> str:
    return "email" if is_email(contact) else "phone"


def find_user_by_contact(contact: str) -> User | None:
    return User.objects.filter(**{get_contact_field_name(contact): contact}).first()


def list_operators() -> QuerySet[User]:
    return User.objects.filter(role=User.Role.OPERATOR)


def list_partner_staff(partner_id: UUID) -> QuerySet[User]:
    return User.objects.filter(partner_id=partner_id)
