from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from trato.account_deletion.services import delete_account
from trato.accounts.authentication import get_user
from trato.accounts.views import ProfileView


class AccountView(ProfileView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request) -> Response:
        delete_account(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)
