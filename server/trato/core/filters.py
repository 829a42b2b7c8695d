from typing import Any, ClassVar

import django_filters
from django import forms
from django.http import QueryDict
from django_filters.constants import EMPTY_VALUES
from django_filters.utils import translate_validation
from drf_spectacular.utils import extend_schema_field


class WholeNumberFormField(forms.IntegerField):
    """Accepts digits only. Django's own field reads "150.000" as 150."""

    def to_python(self, value: Any) -> int | None:
        if value and not value.isdecimal():
            raise forms.ValidationError(self.error_messages["invalid"], code="invalid")
        return super().to_python(value)


@extend_schema_field(int)
class WholeNumberFilter(django_filters.Filter):  # type: ignore[misc]
    field_class = WholeNumberFormField


class OptionalFilterSet(django_filters.FilterSet):  # type: ignore[misc]
    """For optional filters that hold no state, so a `method` must be a function, not a name.

    A stock FilterSet copies every filter and defines a new form class on each request.
    """

    _form_classes: ClassVar[dict[tuple[object, ...], type[forms.Form]]] = {}

    def __init__(self, data: QueryDict, **options: Any) -> None:
        self.base_filters: dict[str, Any] = {}
        super().__init__(data, **options)
        self.filters = {name: item for name, item in self.declared_filters.items() if name in data}

    def get_form_class(self) -> type[forms.Form]:
        key = (type(self), *self.filters)
        if key not in self._form_classes:
            self._form_classes[key] = super().get_form_class()
        return self._form_classes[key]

    def parse_values(self) -> dict[str, Any]:
        """Return the value of each filter that has one, or raise a ValidationError."""
        if not self.is_valid():
            raise translate_validation(self.errors)
        values = self.form.cleaned_data
        return {name: value for name, value in values.items() if value not in EMPTY_VALUES}
