from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone

from trato.accounts.codes import consume_code
from trato.accounts.locking import lock_user
from trato.accounts.models import User
from trato.accounts.selectors import get_contact_field_name
from trato.accounts.tokens import create_token
from trato.catalog.models import City
from trato.core.errors import ConflictError


def get_or_create_user(*, contact: str) -> User:
    user, _ = User.objects.get_or_create(defaults={}, **{get_contact_field_name(contact): contact})
    return user


def sign_in(*, contact: str, code: str, client_address: str) -> tuple[str, User]:
    """Return a new token and its user, who is created at the first sign-in."""
    consume_code(contact=contact, code=code, client_address=client_address)
    user = get_or_create_user(contact=contact)
    return create_token(user), user


def link_contact(*, user: User, contact: str, code: str, client_address: str) -> User:
    """Set the user's verified email or phone, replacing the previous one of that kind."""
    consume_code(contact=contact, code=code, client_address=client_address)
    try:
        with transaction.atomic():
            user = lock_user(user)
            setattr(user, get_contact_field_name(contact), contact)
            if user.phone:
                user.unverified_phone = ""
            user.save()
    except IntegrityError:
        raise ConflictError(
            code="contact_in_use", detail="contact belongs to another account."
        ) from None
    return user


@transaction.atomic
def update_profile(
    *,
    user: User,
    full_name: str,
    id_type: str,
    id_number: str,
    city: City,
    unverified_phone: str | None = None,
) -> User:
    """Save the profile and record acceptance of the current privacy policy."""
    user = lock_user(user)
    user.full_name = full_name
    user.id_type = id_type
    user.id_number = id_number
    user.city = city
    if unverified_phone is not None:
        user.unverified_phone = unverified_phone
    if user.privacy_policy_version != settings.PRIVACY_POLICY_VERSION:
        user.privacy_policy_version = settings.PRIVACY_POLICY_VERSION
        user.privacy_accepted_at = timezone.now()
    user.save()
    return user


def set_language(*, user: User, language: str) -> None:
    User.objects.filter(id=user.id).update(language=language)
