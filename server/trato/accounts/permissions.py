from rest_framework.exceptions import PermissionDenied
from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.models import User


class IsMember(BasePermission):
    """Signed in, with a complete profile, and not suspended."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        user = get_user(request)
        if user.suspended_at is not None:
            raise PermissionDenied("The account is suspended.", code="account_suspended")
        if not user.is_profile_complete:
            raise PermissionDenied("The profile is incomplete.", code="profile_incomplete")
        return True


class IsMemberOrReadOnly(IsMember):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.method in SAFE_METHODS or super().has_permission(request, view)


class HasRole(IsMember):
    role: str

    def has_permission(self, request: Request, view: APIView) -> bool:
        has_role = get_user(request).effective_role == self.role
        return has_role and super().has_permission(request, view)


class IsDealer(HasRole):
    role = User.Role.DEALER


class IsAdvisor(HasRole):
    role = User.Role.ADVISOR


class IsOperator(HasRole):
    role = User.Role.OPERATOR
