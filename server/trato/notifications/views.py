from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.core.requests import parse_body
from trato.notifications import inbox, selectors
from trato.notifications.models import Notification
from trato.notifications.serializers import (
    NotificationSerializer,
    NotificationSettingsSerializer,
    UnreadSummarySerializer,
)


class NotificationListView(ListAPIView[Notification]):
    queryset = Notification.objects.none()
    serializer_class = NotificationSerializer

    def get_queryset(self) -> QuerySet[Notification]:
        return selectors.list_notifications(get_user(self.request))


class UnreadSummaryView(APIView):
    @extend_schema(responses=UnreadSummarySerializer)
    def get(self, request: Request) -> Response:
        summary = selectors.get_unread_summary(get_user(request))
        return Response(UnreadSummarySerializer(summary).data)


class MarkReadView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, notification_id: UUID) -> Response:
        inbox.mark_notification_read(user=get_user(request), notification_id=notification_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MarkAllReadView(APIView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        inbox.mark_all_notifications_read(user=get_user(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class NotificationSettingsView(APIView):
    @extend_schema(responses=NotificationSettingsSerializer)
    def get(self, request: Request) -> Response:
        settings = selectors.get_notification_settings(get_user(request))
        return Response(NotificationSettingsSerializer(settings).data)

    @extend_schema(request=NotificationSettingsSerializer, responses=NotificationSettingsSerializer)
    def put(self, request: Request) -> Response:
        body = parse_body(NotificationSettingsSerializer, request)
        settings = inbox.save_notification_settings(user=get_user(request), **body)
        return Response(NotificationSettingsSerializer(settings).data)
