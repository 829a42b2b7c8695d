from typing import Any

from rest_framework import serializers

from trato.core.serializers import ResponseSerializer
from trato.notifications.models import MUTABLE_CATEGORIES, Notification


class NotificationSerializer(ResponseSerializer[Notification]):
    target_params = serializers.DictField(child=serializers.CharField())

    class Meta:
        model = Notification
        fields = (
            "id",
            "category",
            "title",
            "body",
            "target_screen",
            "target_params",
            "read_at",
            "created_at",
        )


class UnreadSummarySerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField(help_text="Counted up to 100.")
    alerts = NotificationSerializer(many=True)


class CategoryListField(serializers.ListField):
    child = serializers.ChoiceField(MUTABLE_CATEGORIES)


class NotificationSettingsSerializer(serializers.Serializer[Any]):
    muted_alerts = CategoryListField(max_length=len(MUTABLE_CATEGORIES))
    muted_messages = CategoryListField(max_length=len(MUTABLE_CATEGORIES))
