from django.db import transaction
from django.utils import timezone

from trato.accounts.locking import lock_user
from trato.accounts.models import SignInCode, User
from trato.accounts.selectors import list_operators
from trato.accounts.tokens import revoke_session_token
from trato.core.errors import ConflictError
from trato.credit.services.removal import erase_credit_data
from trato.documents.services import erase_user_documents
from trato.marketplace.models import Consignment, Inquiry, Listing, Question
from trato.marketplace.services.photos import delete_photos
from trato.moderation.services import erase_moderation_data
from trato.moderation.services.market_removal import remove_user_from_market
from trato.notifications.inbox import erase_notifications


@transaction.atomic
def delete_account(*, user: User) -> None:
    """End what the user has open and erase their data. Bids and introductions stay, anonymous."""
    if user.role == User.Role.OPERATOR:
        _require_another_operator(user)
    user = lock_user(user)

    remove_user_from_market(user, takedown_reason="")
    _erase_marketplace_data(user)
    erase_credit_data(user=user)
    erase_user_documents(user=user)
    erase_moderation_data(user)
    erase_notifications(user=user)
    _erase_account(user)


def _require_another_operator(user: User) -> None:
    """Every operator's row is locked, so that the last two cannot leave at the same time."""
    operators = list_operators().select_for_update(no_key=True).order_by("id")
    if list(operators) == [user]:
        raise ConflictError(code="last_operator", detail="The only operator cannot be deleted.")


def _erase_marketplace_data(user: User) -> None:
    user.listings.update(
        status=Listing.Status.WITHDRAWN,
        plate="",
        description="",
        cover_thumbnail="",
        takedown_reason="",
    )
    delete_photos(user.photos.all())
    user.favourites.all().delete()
    Consignment.objects.filter(listing__seller=user).update(operator_note="")
    for model in (Question, Inquiry):
        model.objects.filter(author=user).delete()
        model.objects.filter(listing__seller=user).delete()


def _erase_account(user: User) -> None:
    SignInCode.objects.filter(contact__in=[user.email, user.phone]).delete()
    for session_token in user.session_tokens.all():
        revoke_session_token(session_token)
    # Saving a new instance over the row resets every column, those added later included.
    User(id=user.id, created_at=user.created_at, deleted_at=timezone.now()).save(force_update=True)
