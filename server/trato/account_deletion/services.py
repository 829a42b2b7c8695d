from django.db import transaction
from django.utils import timezone

from trato.accounts.locking import lock_user
from trato.accounts.models import SignInCode, User
from trato.accounts.selectors import list_operators
from trato.accounts.tokens import revoke_session_token
from trato.core.errors import ConflictError
from trato.credit.services.removal import erase_credit_data
from trato.documents.services import erase_user_documents
from trato.marketplace.services.erasure import erase_marketplace_data
from trato.moderation.services.erasure import erase_moderation_data
from trato.notifications.inbox import erase_notifications


@transaction.atomic
def delete_account(*, user: User) -> None:
    """End what the user has open and erase their data. Bids and introductions stay, anonymous."""
    if user.role == User.Role.OPERATOR:
        _require_another_operator(user)
    user = lock_user(user)

    erase_marketplace_data(user=user)
    erase_credit_data(user=user)
    erase_user_documents(user=user)
    erase_moderation_data(user=user)
    erase_notifications(user=user)
    _erase_account(user)


def _require_another_operator(user: User) -> None:
    """Every operator's row is locked, so that the last two cannot leave at the same time."""
    operators = list_operators().select_for_update(no_key=True).order_by("id")
    if list(operators) == [user]:
        raise ConflictError(code="last_operator", detail="The only operator cannot be deleted.")


def _erase_account(user: User) -> None:
    SignInCode.objects.filter(contact__in=[user.email, user.phone]).delete()
    for session_token in user.session_tokens.all():
        revoke_session_token(session_token)
    # Saving a new instance over the row resets every column, those added later included.
    User(id=user.id, created_at=user.created_at, deleted_at=timezone.now()).save(force_update=True)
