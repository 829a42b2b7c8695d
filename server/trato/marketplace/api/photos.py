from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.parsers import MultiPartParser
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMember
from trato.core.fields import MediaUrlField
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body
from trato.core.serializers import ResponseSerializer
from trato.marketplace.models import Photo
from trato.marketplace.services.photos import create_photo


class PhotoUploadSerializer(serializers.Serializer[Any]):
    file = serializers.FileField()


class PublicPhotoSerializer(ResponseSerializer[Photo]):
    url = MediaUrlField(source="image")
    thumbnail_url = MediaUrlField(source="thumbnail")

    class Meta:
        model = Photo
        fields: tuple[str, ...] = ("url", "thumbnail_url")


class PhotoSerializer(PublicPhotoSerializer):
    class Meta(PublicPhotoSerializer.Meta):
        fields = ("id", *PublicPhotoSerializer.Meta.fields)


class PhotoUploadView(APIView):
    permission_classes = (IsMember,)
    parser_classes = (MultiPartParser,)

    @extend_schema(request=PhotoUploadSerializer, responses={201: PhotoSerializer})
    def post(self, request: Request) -> Response:
        user = get_user(request)
        enforce_rate_limit(scope="photo_upload", subject=user.id)
        photo = create_photo(owner=user, **parse_body(PhotoUploadSerializer, request))
        serializer = PhotoSerializer(photo, context={"request": request})
        return Response(serializer.data, status=status.HTTP_201_CREATED)


urlpatterns = [path("photos", PhotoUploadView.as_view())]
