"""The operator's changes to reference prices."""

from django.db import IntegrityError, transaction
from django.utils import timezone

from trato.core.errors import InvalidFieldError
from trato.pricing.models import PriceReference


def get_source_spelling(source: str) -> str:
    """Return the stored spelling of `source`, so that one source never counts twice in a median."""
    same_sources = PriceReference.objects.filter(source__unaccent__iexact=source)
    return same_sources.values_list("source", flat=True).first() or source


def save_price_reference(
    *, reference: PriceReference, year: int, source: str, median_price: int
) -> PriceReference:
    """Create or update `reference`, whose model is already set."""
    model = reference.model
    if not model.first_year <= year <= (model.last_year or year):
        raise InvalidFieldError(
            field="year", code="year_outside_model", detail="year is outside the model's years."
        )
    reference.year = year
    reference.source = get_source_spelling(source)
    reference.median_price = median_price
    reference.updated_at = timezone.localdate()
    try:
        with transaction.atomic():
            reference.save()
    except IntegrityError:
        raise InvalidFieldError(
            field="source",
            code="duplicate_price_reference",
            detail="source already has a price for this model and year.",
        ) from None
    return reference
