from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from trato.accounts.models import SessionToken, User
from trato.accounts.tokens import find_session_token


class BearerAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate_credentials(self, key: str) -> tuple[User, SessionToken]:
        session_token = find_session_token(key)
        if session_token is None:
            raise AuthenticationFailed("The token is unknown or revoked.")
        return session_token.user, session_token


def get_optional_user(request: Request) -> User | None:
    """Return the signed-in user, or None for a guest."""
    session_token: object = request.auth
    return session_token.user if isinstance(session_token, SessionToken) else None


def get_user(request: Request) -> User:
    user = get_optional_user(request)
    if user is None:
        raise NotAuthenticated
    return user
