"""The indexes behind `GET /listings`. They hold active listings only.

None holds `top_bid_amount` or `bid_count`, so a bid can update its listing without writing to them.
"""

from django.db.models import Index, Q

SORT_COLUMNS = ("published_at", "asking_price", "year", "km")
FILTER_COLUMNS = ("vehicle_type", "make", "model", "city", "year", "asking_price")


def _build_index(name: str, *leading_columns: str) -> Index:
    """`id` completes the page key. The filter columns follow it so that PostgreSQL rejects a
    row inside the index, without reading the table.
    """
    trailing_columns = [column for column in FILTER_COLUMNS if column not in leading_columns]
    return Index(
        name=f"explore_{name}",
        fields=[*leading_columns, "id", *trailing_columns],
        condition=Q(status="active"),
    )


EXPLORE_INDEXES = (
    *(_build_index(column, column) for column in SORT_COLUMNS),
    _build_index("make_date", "make", "published_at"),
    _build_index("model_date", "model", "published_at"),
    _build_index("city_date", "city", "published_at"),
    # Price correlates with these, so the matching rows may all sit at the far end of its index.
    _build_index("type_price", "vehicle_type", "asking_price"),
    _build_index("make_price", "make", "asking_price"),
    _build_index("model_price", "model", "asking_price"),
)
