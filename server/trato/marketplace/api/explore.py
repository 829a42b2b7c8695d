from functools import lru_cache
from typing import Any

from django.db.models import Q
from rest_framework.generics import ListAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from trato.accounts.authentication import get_optional_user
from trato.core.pagination import KeysetPagination, parse_cursor
from trato.core.query_templates import Parameter, QueryTemplate
from trato.marketplace.api.explore_filters import ExploreFilterSet
from trato.marketplace.api.listing_cards import ListingCardSerializer
from trato.marketplace.models import Listing
from trato.marketplace.selectors.public_listings import list_card_rows
from trato.marketplace.selectors.search import build_search_condition

DEFAULT_ORDERING = "-published_at"


@lru_cache(maxsize=256)
def compile_page_query(
    *,
    filter_names: tuple[str, ...],
    search_condition: Q,
    ordering: str,
    has_cursor: bool,
    has_viewer: bool,
) -> QueryTemplate:
    """Requests that differ only in filter values, cursor or viewer share one template."""
    rows = list_card_rows(Parameter("viewer_id") if has_viewer else None)
    rows = rows.filter(search_condition, status=Listing.Status.ACTIVE)
    for name in filter_names:
        rows = ExploreFilterSet.declared_filters[name].filter(rows, Parameter(name))
    last_key = [Parameter("last_value"), Parameter("last_id")] if has_cursor else []
    return QueryTemplate(KeysetPagination().select_page(rows, ordering=ordering, last_key=last_key))


class ExploreView(ListAPIView[Any]):
    """Active listings, showroom vehicles included, newest first unless `ordering` is given."""

    serializer_class = ListingCardSerializer
    filterset_class = ExploreFilterSet
    # Names the model for the OpenAPI generator.
    queryset = Listing.objects.none()

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        viewer = get_optional_user(request)
        filters = ExploreFilterSet(request.query_params, queryset=self.queryset).parse_values()
        ordering = filters.pop("ordering", DEFAULT_ORDERING)
        search_condition = build_search_condition(filters.pop("search", ""))
        last_value, last_id = parse_cursor(request, Listing, ordering) or (None, None)

        query = compile_page_query(
            filter_names=tuple(filters),
            search_condition=search_condition,
            ordering=ordering,
            has_cursor=last_id is not None,
            has_viewer=viewer is not None,
        )
        rows = query.fetch_rows(
            **filters, last_value=last_value, last_id=last_id, viewer_id=viewer and viewer.id
        )

        paginator = KeysetPagination()
        page = paginator.paginate_rows(rows, request, ordering)
        return paginator.get_paginated_response(self.get_serializer(page, many=True).data)
