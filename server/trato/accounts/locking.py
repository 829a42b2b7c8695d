from rest_framework.exceptions import AuthenticationFailed

from trato.accounts.models import User


def lock_user(user: User) -> User:
    """Lock the acting user's row and return it fresh. It is the first lock of a transaction."""
    locked_user = User.objects.select_for_update(no_key=True).get(id=user.id)
    if locked_user.deleted_at is not None:
        raise AuthenticationFailed("The account was deleted.")
    return locked_user
