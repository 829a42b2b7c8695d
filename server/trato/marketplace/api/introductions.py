from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMember, IsOperator
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body, parse_query
from trato.marketplace.api.introduction_serializers import (
    IdNumberSharingSerializer,
    IntroductionQuerySerializer,
    IntroductionSerializer,
    StepCompletionSerializer,
)
from trato.marketplace.api.vehicle_summary import VehicleSummarySerializer
from trato.marketplace.models import Introduction
from trato.marketplace.selectors import introductions as selectors
from trato.marketplace.services import introductions as services
from trato.marketplace.services.checklist import set_step_completion


def render_introduction(request: Request, introduction_id: UUID) -> Response:
    introduction = selectors.get_introduction(
        user=get_user(request), introduction_id=introduction_id
    )
    return Response(IntroductionSerializer(introduction, context={"request": request}).data)


class IntroductionListView(ListAPIView[Introduction]):
    """The introductions in which the user is the seller or the buyer."""

    serializer_class = IntroductionSerializer
    filter_backends = ()

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        # No index orders both sides together, so the page is chosen before anything is joined.
        keys = selectors.list_party_introductions(get_user(request)).values("id", "created_at")
        page_ids = [key["id"] for key in self.paginate_queryset(keys) or []]
        introductions = selectors.load_introductions(page_ids)
        return self.get_paginated_response(self.get_serializer(introductions, many=True).data)


@extend_schema_view(get=extend_schema(parameters=[IntroductionQuerySerializer]))
class OperatorIntroductionListView(ListAPIView[Introduction]):
    """Every introduction with one status. The operator acts through /introductions/{id}."""

    permission_classes = (IsOperator,)
    serializer_class = IntroductionSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Introduction]:
        query = parse_query(IntroductionQuerySerializer, self.request)
        return selectors.list_introductions(**query)


class IntroductionView(APIView):
    @extend_schema(responses=IntroductionSerializer)
    def get(self, request: Request, introduction_id: UUID) -> Response:
        return render_introduction(request, introduction_id)


class IntroductionContactedView(APIView):
    @extend_schema(request=None, responses=IntroductionSerializer)
    def post(self, request: Request, introduction_id: UUID) -> Response:
        user = get_user(request)
        services.mark_introduction_contacted(user=user, introduction_id=introduction_id)
        return render_introduction(request, introduction_id)


class IntroductionFailureView(APIView):
    @extend_schema(request=None, responses=IntroductionSerializer)
    def post(self, request: Request, introduction_id: UUID) -> Response:
        services.fail_introduction(user=get_user(request), introduction_id=introduction_id)
        return render_introduction(request, introduction_id)


class IntroductionClosingView(APIView):
    @extend_schema(request=None, responses=IntroductionSerializer)
    def post(self, request: Request, introduction_id: UUID) -> Response:
        """Close the sale, which sets the listing `sold`. For the seller or the operator."""
        services.close_introduction(user=get_user(request), introduction_id=introduction_id)
        return render_introduction(request, introduction_id)


class IdNumberSharingView(APIView):
    @extend_schema(request=IdNumberSharingSerializer, responses=IntroductionSerializer)
    def put(self, request: Request, introduction_id: UUID) -> Response:
        body = parse_body(IdNumberSharingSerializer, request)
        user = get_user(request)
        services.set_id_number_sharing(user=user, introduction_id=introduction_id, **body)
        return render_introduction(request, introduction_id)


class ChecklistView(APIView):
    @extend_schema(request=StepCompletionSerializer, responses=IntroductionSerializer)
    def post(self, request: Request, introduction_id: UUID) -> Response:
        """Mark or unmark one step of the closing checklist."""
        body = parse_body(StepCompletionSerializer, request)
        user = get_user(request)
        # The last step emails the other party each time it is marked.
        enforce_rate_limit(scope="checklist_change", subject=user.id)
        set_step_completion(user=user, introduction_id=introduction_id, **body)
        return render_introduction(request, introduction_id)


class ListingReopeningView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=None, responses=VehicleSummarySerializer)
    def post(self, request: Request, listing_id: UUID) -> Response:
        """Put a listing whose introduction failed back on sale."""
        listing = services.reopen_listing(seller=get_user(request), listing_id=listing_id)
        return Response(VehicleSummarySerializer(listing, context={"request": request}).data)


urlpatterns = [
    path("introductions", IntroductionListView.as_view()),
    path("introductions/<uuid:introduction_id>", IntroductionView.as_view()),
    path("introductions/<uuid:introduction_id>/contacted", IntroductionContactedView.as_view()),
    path("introductions/<uuid:introduction_id>/fail", IntroductionFailureView.as_view()),
    path("introductions/<uuid:introduction_id>/close", IntroductionClosingView.as_view()),
    path("introductions/<uuid:introduction_id>/id-number-sharing", IdNumberSharingView.as_view()),
    path("introductions/<uuid:introduction_id>/checklist", ChecklistView.as_view()),
    path("listings/<uuid:listing_id>/reopen", ListingReopeningView.as_view()),
    path("operator/introductions", OperatorIntroductionListView.as_view()),
]
