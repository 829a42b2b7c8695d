from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.models import Partner
from trato.accounts.permissions import IsOperator
from trato.core.fields import ContactField
from trato.core.requests import parse_body
from trato.marketplace.api.contact import UserContactSerializer
from trato.moderation import selectors
from trato.moderation.services import partners as services


class StaffContactSerializer(serializers.Serializer[Any]):
    contact = ContactField(help_text="The verified email or phone of an existing account.")


class StaffMemberSerializer(UserContactSerializer):
    id = serializers.UUIDField()


class OperatorPartnerSerializer(serializers.Serializer[Partner]):
    id = serializers.UUIDField()
    kind = serializers.ChoiceField(Partner.Kind.choices)
    name = serializers.CharField()
    is_active = serializers.BooleanField()
    staff_count = serializers.IntegerField()
    created_at = serializers.DateTimeField()


class OperatorPartnerDetailSerializer(OperatorPartnerSerializer):
    staff = StaffMemberSerializer(many=True)


def render_partner(partner_id: UUID) -> Response:
    return Response(OperatorPartnerDetailSerializer(selectors.get_partner(partner_id)).data)


class PartnerListView(ListAPIView[Partner]):
    permission_classes = (IsOperator,)
    serializer_class = OperatorPartnerSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Partner]:
        return selectors.list_partners()


class PartnerDetailView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(responses=OperatorPartnerDetailSerializer)
    def get(self, request: Request, partner_id: UUID) -> Response:
        return render_partner(partner_id)


class DeactivationView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=OperatorPartnerDetailSerializer)
    def post(self, request: Request, partner_id: UUID) -> Response:
        services.deactivate_partner(partner_id=partner_id)
        return render_partner(partner_id)


class ReactivationView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=None, responses=OperatorPartnerDetailSerializer)
    def post(self, request: Request, partner_id: UUID) -> Response:
        services.reactivate_partner(partner_id=partner_id)
        return render_partner(partner_id)


class StaffCollectionView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(request=StaffContactSerializer, responses=OperatorPartnerDetailSerializer)
    def post(self, request: Request, partner_id: UUID) -> Response:
        body = parse_body(StaffContactSerializer, request)
        services.add_staff_member(operator=get_user(request), partner_id=partner_id, **body)
        return render_partner(partner_id)


class StaffMemberView(APIView):
    permission_classes = (IsOperator,)

    @extend_schema(responses={200: OperatorPartnerDetailSerializer})
    def delete(self, request: Request, partner_id: UUID, user_id: UUID) -> Response:
        services.remove_staff_member(partner_id=partner_id, user_id=user_id)
        return render_partner(partner_id)


urlpatterns = [
    path("operator/partners", PartnerListView.as_view()),
    path("operator/partners/<uuid:partner_id>", PartnerDetailView.as_view()),
    path("operator/partners/<uuid:partner_id>/deactivate", DeactivationView.as_view()),
    path("operator/partners/<uuid:partner_id>/reactivate", ReactivationView.as_view()),
    path("operator/partners/<uuid:partner_id>/staff", StaffCollectionView.as_view()),
    path("operator/partners/<uuid:partner_id>/staff/<uuid:user_id>", StaffMemberView.as_view()),
]
