from datetime import timedelta
from uuid import UUID

from django.db.models import F
from rest_framework import status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.logins import get_or_create_login
from dev.models import RecordedMessage
from trato.accounts.serializers import SessionSerializer
from trato.accounts.tokens import create_token
from trato.core.fields import ContactField, StrictIntegerField
from trato.marketplace.models import Listing


class DevelopmentView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)
    schema = None


class MessageListView(DevelopmentView):
    def get(self, request: Request) -> Response:
        recipient = ContactField().run_validation(request.query_params.get("recipient"))
        messages = RecordedMessage.objects.filter(recipient=recipient).order_by("-id")
        return Response({"next": None, "results": messages.values("recipient", "subject", "body")})


class SessionView(DevelopmentView):
    def post(self, request: Request) -> Response:
        """Sign in with no code. The body holds the arguments of `get_or_create_login`."""
        user = get_or_create_login(**dict(request.data))
        return Response(SessionSerializer({"token": create_token(user), "user": user}).data)


class ListingBackdateView(DevelopmentView):
    def post(self, request: Request, listing_id: UUID) -> Response:
        """Move the listing's publication back by the body's `days`."""
        field = StrictIntegerField(min_value=1, max_value=3650)
        delay = timedelta(days=field.run_validation(dict(request.data).get("days")))
        Listing.objects.filter(id=listing_id).update(published_at=F("published_at") - delay)
        return Response(status=status.HTTP_204_NO_CONTENT)
