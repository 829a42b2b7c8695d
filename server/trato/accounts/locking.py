from rest_framework.exceptions import AuthenticationFailed, PermissionDenied

from trato.accounts.models import User


def lock_user(user: User) -> User:
    """Lock the acting user's row and return it fresh. It is the first lock of a transaction."""
    locked_user = User.objects.select_for_update(no_key=True).get(id=user.id)
    if locked_user.deleted_at is not None:
        raise AuthenticationFailed("The account was deleted.")
    # The view's permission check ran before the lock, so it missed a concurrent suspension.
    if locked_user.suspended_at is not None and user.suspended_at is None:
        raise PermissionDenied("The account is suspended.", code="account_suspended")
    return locked_user
