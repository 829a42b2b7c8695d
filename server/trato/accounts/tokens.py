import hashlib
import secrets
from uuid import UUID

from trato.accounts.models import SessionToken, User
from trato.core.events import publish_event


def create_token(user: User) -> str:
    token = secrets.token_urlsafe(32)
    SessionToken.objects.create(user=user, key=_hash_token(token))
    return token


def find_session_token(token: str) -> SessionToken | None:
    try:
        return SessionToken.objects.select_related("user__partner").get(key=_hash_token(token))
    except SessionToken.DoesNotExist:
        return None


def revoke_session_token(session_token: SessionToken) -> None:
    publish_event(topics=[get_session_topic(session_token.id)], resource="session")
    session_token.delete()


def get_session_topic(session_token_id: UUID) -> str:
    """The topic whose only event is the revocation of that token."""
    return f"session.{session_token_id}"


def _hash_token(token: str) -> str:
    return hashlib.sha256(token.encode(errors="replace")).hexdigest()
