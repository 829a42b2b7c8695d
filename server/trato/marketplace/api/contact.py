from rest_framework import serializers

from trato.accounts.models import User


class UserContactSerializer(serializers.Serializer[User]):
    """How the operator reaches a seller or a buyer."""

    full_name = serializers.CharField()
    phone = serializers.CharField(source="contact_phone")
    email = serializers.CharField()
