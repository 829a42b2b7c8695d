"""A partner's staff and access. Repeating a change does nothing."""

from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from trato.accounts.models import Partner, User
from trato.accounts.selectors import find_user_by_contact
from trato.core.errors import ConflictError, InvalidFieldError
from trato.core.events import OPERATORS_TOPIC, get_user_topic, publish_event
from trato.credit.services.removal import release_advisor_responses, withdraw_lender_responses
from trato.marketplace.services.dealer_offers import expire_author_offers, expire_partner_offers
from trato.moderation.messages import partners as messages
from trato.moderation.models import PartnerApplication
from trato.moderation.services.accounts import lock_account, publish_account_change
from trato.notifications.service import NotificationTemplate, Target, notify_users

STAFF_ROLES: dict[str, str] = {
    Partner.Kind.DEALER: User.Role.DEALER,
    Partner.Kind.LENDER: User.Role.ADVISOR,
}
PARTNER_STATUS_TARGET = Target("PartnerApplication")


@transaction.atomic
def add_staff_member(*, operator: User, partner_id: UUID, contact: str) -> None:
    """`contact` is an account's verified email or phone. Its pending application is approved."""
    partner = get_object_or_404(Partner, id=partner_id)
    account = find_user_by_contact(contact)
    if account is None:
        raise InvalidFieldError(
            field="contact", code="account_not_found", detail="No account signs in with contact."
        )
    user = lock_account(account.id)
    if user.partner_id == partner.id:
        return
    if not partner.is_active:
        raise ConflictError(code="partner_inactive", detail="The partner is inactive.")
    assign_staff_role(user, partner)
    user.partner_applications.filter(status=PartnerApplication.Status.PENDING).update(
        status=PartnerApplication.Status.APPROVED, decided_by=operator, decided_at=timezone.now()
    )
    notify_users([user], messages.STAFF_ADDED, PARTNER_STATUS_TARGET, partner=partner.name)


@transaction.atomic
def remove_staff_member(*, partner_id: UUID, user_id: UUID) -> None:
    """Expire the dealer offers that the user wrote, and unassign their lender responses."""
    partner = get_object_or_404(Partner, id=partner_id)
    user = lock_account(user_id)
    if user.partner_id != partner.id:
        return
    user.role = User.Role.USER
    user.partner = None
    user.save(update_fields=["role", "partner"])
    expire_author_offers(user)
    release_advisor_responses(advisor=user)
    notify_users([user], messages.STAFF_REMOVED, Target("Account"), partner=partner.name)
    publish_account_change([user])
    publish_partner_change(user)


@transaction.atomic
def deactivate_partner(*, partner_id: UUID) -> None:
    partner = _lock_partner(partner_id)
    if partner.is_active:
        _save_activation(partner, is_active=False, template=messages.PARTNER_DEACTIVATED)
        expire_partner_offers(partner)
        withdraw_lender_responses(partner=partner)


@transaction.atomic
def reactivate_partner(*, partner_id: UUID) -> None:
    partner = _lock_partner(partner_id)
    if not partner.is_active:
        _save_activation(partner, is_active=True, template=messages.PARTNER_REACTIVATED)


def require_no_staff_role(user: User) -> None:
    if user.role != User.Role.USER:
        raise ConflictError(code="already_staff", detail=f"The user's role is {user.role}.")


def assign_staff_role(user: User, partner: Partner) -> None:
    """The caller holds the lock of `user`'s row."""
    require_no_staff_role(user)
    if user.suspended_at is not None:
        raise ConflictError(code="user_suspended", detail="The user is suspended.")
    user.role = STAFF_ROLES[partner.kind]
    user.partner = partner
    user.save(update_fields=["role", "partner"])
    publish_account_change([user])
    publish_partner_change(user)


def publish_partner_change(user: User) -> None:
    publish_event(topics=[OPERATORS_TOPIC, get_user_topic(user.id)], resource="partners")


def _lock_partner(partner_id: UUID) -> Partner:
    return get_object_or_404(Partner.objects.select_for_update(no_key=True), id=partner_id)


def _save_activation(partner: Partner, *, is_active: bool, template: NotificationTemplate) -> None:
    partner.is_active = is_active
    partner.save(update_fields=["is_active"])
    staff = list(partner.staff.all())
    notify_users(staff, template, PARTNER_STATUS_TARGET, partner=partner.name)
    publish_account_change(staff)
    publish_event(topics=[OPERATORS_TOPIC], resource="partners")
