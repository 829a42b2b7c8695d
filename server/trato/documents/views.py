from uuid import UUID

from django.db.models import QuerySet
from django.http import FileResponse
from django.shortcuts import get_object_or_404
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import status
from rest_framework.exceptions import NotFound
from rest_framework.generics import ListAPIView
from rest_framework.parsers import MultiPartParser
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_user
from trato.accounts.permissions import IsMemberOrReadOnly
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body
from trato.documents import selectors, services
from trato.documents.models import DocumentKind, DocumentSet
from trato.documents.serializers import DocumentSetSerializer, DocumentUploadSerializer


class DocumentSetCollectionView(ListAPIView[DocumentSet]):
    permission_classes = (IsAuthenticated, IsMemberOrReadOnly)
    parser_classes = (MultiPartParser,)
    serializer_class = DocumentSetSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[DocumentSet]:
        return selectors.list_document_sets(owner=get_user(self.request))

    @extend_schema(
        request=DocumentUploadSerializer,
        responses={200: DocumentSetSerializer, 201: DocumentSetSerializer},
    )
    def post(self, request: Request) -> Response:
        """Store a private copy. A repeated `id` replaces it only with a later `generated_at`."""
        owner = get_user(request)
        enforce_rate_limit(scope="document_upload", subject=owner.id)
        body = parse_body(DocumentUploadSerializer, request)
        document_set, is_new = services.store_document_set(
            owner=owner,
            document_set_id=body["id"],
            generated_at=body["generated_at"],
            details=body["details"],
            files={kind: body[kind] for kind in DocumentKind},
        )
        return Response(
            DocumentSetSerializer(document_set).data,
            status=status.HTTP_201_CREATED if is_new else status.HTTP_200_OK,
        )


class DocumentSetView(APIView):
    @extend_schema(responses={204: None})
    def delete(self, request: Request, document_set_id: UUID) -> Response:
        services.delete_document_set(owner=get_user(request), document_set_id=document_set_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DocumentFileView(APIView):
    @extend_schema(
        parameters=[OpenApiParameter("kind", location="path", enum=DocumentKind.values)],
        responses={(200, "application/pdf"): OpenApiTypes.BINARY},
    )
    def get(self, request: Request, document_set_id: UUID, kind: str) -> FileResponse:
        if kind not in DocumentKind.values:
            raise NotFound
        document_sets = selectors.list_document_sets(owner=get_user(request))
        document_set = get_object_or_404(document_sets, id=document_set_id)
        return FileResponse(
            selectors.open_document(document_set=document_set, kind=kind),
            as_attachment=True,
            filename=f"{kind}-{document_set.plate}.pdf",
            headers={"Cache-Control": "private, no-store"},
        )
