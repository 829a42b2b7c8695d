from typing import Any

from rest_framework import serializers

from trato.marketplace.api.contact import UserContactSerializer
from trato.moderation.models import MAX_TEXT_LENGTH


class DecisionReasonSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=MAX_TEXT_LENGTH, help_text="Shown to the user.")


class OperatorAccountSerializer(UserContactSerializer):
    """An account as the operator sees it. With the ID number, RUNT shows who owns a plate."""

    id = serializers.UUIDField()
    id_type = serializers.CharField()
    id_number = serializers.CharField()
    created_at = serializers.DateTimeField()
    suspended_at = serializers.DateTimeField(allow_null=True)
    suspension_reason = serializers.CharField()
