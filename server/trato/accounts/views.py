from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts import serializers, services
from trato.accounts.authentication import get_user
from trato.accounts.codes import send_code
from trato.accounts.models import SessionToken
from trato.accounts.tokens import revoke_session_token
from trato.core.rate_limits import get_client_address
from trato.core.requests import parse_body


class CodeRequestView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(request=serializers.CodeRequestSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        body = parse_body(serializers.CodeRequestSerializer, request)
        send_code(client_address=get_client_address(request), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class CodeVerificationView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(
        request=serializers.CodeVerificationSerializer, responses=serializers.SessionSerializer
    )
    def post(self, request: Request) -> Response:
        body = parse_body(serializers.CodeVerificationSerializer, request)
        token, user = services.sign_in(client_address=get_client_address(request), **body)
        return Response(serializers.SessionSerializer({"token": token, "user": user}).data)


class SignOutView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        revoke_session_token(cast(SessionToken, request.auth))
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(APIView):
    """GET and PUT of /me. `trato.account_deletion` adds DELETE and routes the path."""

    @extend_schema(responses=serializers.UserSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.UserSerializer(get_user(request)).data)

    @extend_schema(request=serializers.ProfileSerializer, responses=serializers.UserSerializer)
    def put(self, request: Request) -> Response:
        body = parse_body(serializers.ProfileSerializer, request)
        user = services.update_profile(user=get_user(request), **body)
        return Response(serializers.UserSerializer(user).data)


class LanguageView(APIView):
    @extend_schema(request=serializers.LanguageSerializer, responses={204: None})
    def put(self, request: Request) -> Response:
        body = parse_body(serializers.LanguageSerializer, request)
        services.set_language(user=get_user(request), **body)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ContactLinkView(APIView):
    @extend_schema(
        request=serializers.CodeVerificationSerializer, responses=serializers.UserSerializer
    )
    def post(self, request: Request) -> Response:
        """Link the contact whose code was requested through POST /auth/request."""
        body = parse_body(serializers.CodeVerificationSerializer, request)
        user = services.link_contact(
            user=get_user(request), client_address=get_client_address(request), **body
        )
        return Response(serializers.UserSerializer(user).data)
