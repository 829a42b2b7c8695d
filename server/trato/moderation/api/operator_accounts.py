from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema, extend_schema_field
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.models import User
from trato.accounts.permissions import IsOperator
from trato.accounts.selectors import find_user_by_contact
from trato.core.fields import ContactField
from trato.core.requests import parse_body
from trato.moderation import selectors
from trato.moderation.api.shared_serializers import (
    DecisionReasonSerializer,
    OperatorAccountSerializer,
)
from trato.moderation.services.report_decisions import suspend_account
from trato.moderation.services.suspensions import lift_suspension


class AccountContactSerializer(serializers.Serializer[Any]):
    contact = ContactField(help_text="The email or phone that the account signs in with.")


class AccountActivitySerializer(serializers.Serializer[Any]):
    """What a suspension would end."""

    listings = serializers.IntegerField()
    bids = serializers.IntegerField(help_text="Listings on which the account has an open bid.")
    introductions = serializers.IntegerField()
    questions = serializers.IntegerField(help_text="Unanswered.")


class AccountDetailSerializer(OperatorAccountSerializer):
    role = serializers.ChoiceField(User.Role.choices)
    partner_name = serializers.CharField(source="partner.name", allow_null=True)
    open_counts = serializers.SerializerMethodField()

    @extend_schema_field(AccountActivitySerializer)
    def get_open_counts(self, user: User) -> dict[str, int]:
        return selectors.count_open_activity(user)


class AccountLookupSerializer(serializers.Serializer[Any]):
    account = AccountDetailSerializer(allow_null=True)


class AccountLookupView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=AccountContactSerializer, responses=AccountLookupSerializer)
    def post(self, request: Request) -> Response:
        """Find an account. It changes nothing: POST keeps the contact out of URLs and logs."""
        account = find_user_by_contact(**parse_body(AccountContactSerializer, request))
        return Response(AccountLookupSerializer({"account": account}).data)


class SuspensionListView(ListAPIView[User]):
    permission_classes = (IsOperator,)
    serializer_class = OperatorAccountSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[User]:
        return selectors.list_suspended_users()


class SuspensionView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=DecisionReasonSerializer, responses={204: None})
    def put(self, request: Request, user_id: UUID) -> Response:
        body = parse_body(DecisionReasonSerializer, request)
        suspend_account(operator=get_user(request), user_id=user_id, **body)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(responses={204: None})
    def delete(self, request: Request, user_id: UUID) -> Response:
        lift_suspension(user_id=user_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


urlpatterns = [
    path("operator/account-lookup", AccountLookupView.as_view()),
    path("operator/suspensions", SuspensionListView.as_view()),
    path("operator/suspensions/<uuid:user_id>", SuspensionView.as_view()),
]
