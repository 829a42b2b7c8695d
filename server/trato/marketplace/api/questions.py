from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers, status
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from trato.accounts.authentication import get_optional_user, get_user
from trato.accounts.permissions import IsMember, IsMemberOrReadOnly
from trato.core.rate_limits import enforce_rate_limit
from trato.core.requests import parse_body
from trato.core.serializers import ResponseSerializer
from trato.marketplace.models import Question
from trato.marketplace.selectors.questions import list_visible_questions
from trato.marketplace.services.questions import answer_question, ask_question


class QuestionTextSerializer(serializers.Serializer[Any]):
    text = serializers.CharField(max_length=300)


class QuestionAnswerSerializer(serializers.Serializer[Any]):
    answer = serializers.CharField(max_length=500)


class QuestionSerializer(ResponseSerializer[Question]):
    is_own = serializers.SerializerMethodField()

    class Meta:
        model = Question
        fields = ("id", "text", "answer", "created_at", "answered_at", "is_own")
        read_only_fields = fields

    def get_is_own(self, question: Question) -> bool:
        viewer = get_optional_user(self.context["request"])
        return viewer is not None and viewer.id == question.author_id


class ListingQuestionsView(ListAPIView[Question]):
    permission_classes = (IsMemberOrReadOnly,)
    serializer_class = QuestionSerializer
    filter_backends = ()

    def get_queryset(self) -> QuerySet[Question]:
        return list_visible_questions(
            viewer=get_optional_user(self.request), listing_id=self.kwargs["listing_id"]
        )

    @extend_schema(request=QuestionTextSerializer, responses={201: QuestionSerializer})
    def post(self, request: Request, listing_id: UUID) -> Response:
        author = get_user(request)
        body = parse_body(QuestionTextSerializer, request)
        enforce_rate_limit(scope="question", subject=author.id)
        question = ask_question(author=author, listing_id=listing_id, **body)
        return Response(self.get_serializer(question).data, status=status.HTTP_201_CREATED)


class QuestionAnswerView(APIView):
    permission_classes = (IsMember,)

    @extend_schema(request=QuestionAnswerSerializer, responses=QuestionSerializer)
    def put(self, request: Request, question_id: UUID) -> Response:
        body = parse_body(QuestionAnswerSerializer, request)
        question = answer_question(seller=get_user(request), question_id=question_id, **body)
        return Response(QuestionSerializer(question, context={"request": request}).data)


urlpatterns = [
    path("listings/<uuid:listing_id>/questions", ListingQuestionsView.as_view()),
    path("questions/<uuid:question_id>/answer", QuestionAnswerView.as_view()),
]
