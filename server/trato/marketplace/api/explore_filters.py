import django_filters
from django.db.models import QuerySet

from trato.catalog.fields import MAX_CATALOG_ID
from trato.catalog.models import VehicleType
from trato.core.fields import MAX_MONEY_AMOUNT
from trato.core.filters import OptionalFilterSet, WholeNumberFilter
from trato.marketplace.models import Listing
from trato.marketplace.models.explore_indexes import SORT_COLUMNS
from trato.marketplace.selectors.search import build_search_condition

MAX_YEAR_FILTER = 9999
MAX_SEARCH_LENGTH = 80
ORDERINGS = [prefix + column for column in SORT_COLUMNS for prefix in ("", "-")]


def apply_search(rows: QuerySet[Listing], name: str, text: str) -> QuerySet[Listing]:
    return rows.filter(build_search_condition(text))


def apply_ordering(rows: QuerySet[Listing], name: str, column: str) -> QuerySet[Listing]:
    return rows.order_by(column)


class ExploreFilterSet(OptionalFilterSet):
    make_id = WholeNumberFilter(max_value=MAX_CATALOG_ID)
    model_id = WholeNumberFilter(max_value=MAX_CATALOG_ID)
    city_id = WholeNumberFilter(max_value=MAX_CATALOG_ID)
    year_min = WholeNumberFilter("year", "gte", max_value=MAX_YEAR_FILTER)
    year_max = WholeNumberFilter("year", "lte", max_value=MAX_YEAR_FILTER)
    price_min = WholeNumberFilter("asking_price", "gte", max_value=MAX_MONEY_AMOUNT)
    price_max = WholeNumberFilter("asking_price", "lte", max_value=MAX_MONEY_AMOUNT)
    vehicle_type = django_filters.ChoiceFilter(choices=VehicleType.choices)
    search = django_filters.CharFilter(method=apply_search, max_length=MAX_SEARCH_LENGTH)
    ordering = django_filters.ChoiceFilter(
        method=apply_ordering, choices=[(ordering, ordering) for ordering in ORDERINGS]
    )
