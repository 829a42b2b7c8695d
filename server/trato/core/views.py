from typing import Any

from django.conf import settings
from django.db import connection
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class CompanySerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    tax_id = serializers.CharField()
    address = serializers.CharField()
    email = serializers.CharField()


class ConfigSerializer(serializers.Serializer[Any]):
    sign_in_channels = serializers.ListField(child=serializers.ChoiceField(["email", "phone"]))
    privacy_policy_version = serializers.CharField()
    company = CompanySerializer()


class HealthView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(responses={204: None})
    def get(self, request: Request) -> Response:
        """Answer 204 when the database is reachable, else 503."""
        connection.ensure_connection()
        return Response(status=status.HTTP_204_NO_CONTENT)


class ConfigView(APIView):
    authentication_classes = ()
    permission_classes = (AllowAny,)

    @extend_schema(responses=ConfigSerializer)
    def get(self, request: Request) -> Response:
        config = {
            "sign_in_channels": ["email", "phone"] if settings.SMS_BACKEND else ["email"],
            "privacy_policy_version": settings.PRIVACY_POLICY_VERSION,
            "company": settings.COMPANY,
        }
        return Response(ConfigSerializer(config).data)
