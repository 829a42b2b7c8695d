import copy
from collections.abc import Callable
from functools import cached_property, partial
from operator import attrgetter
from typing import Any, ClassVar, TypeVar

from django.core.exceptions import ObjectDoesNotExist
from django.db.models import DateTimeField, Model
from rest_framework import serializers

from trato.core.fields import LocalDateTimeField

ModelType = TypeVar("ModelType", bound=Model)
AnyField = serializers.Field[Any, Any, Any, Any]

# The renderer takes these fields' attributes as they are.
PASSTHROUGH_FIELD_TYPES = (
    serializers.BooleanField,
    serializers.CharField,
    serializers.ChoiceField,
    serializers.IntegerField,
    serializers.ReadOnlyField,
    serializers.UUIDField,
)


# The base of every model's response. It renders the same JSON as ModelSerializer, which inspects
# the model again for each instance and passes each value through several calls. A docstring here
# would become the OpenAPI description of every subclass.
class ResponseSerializer(serializers.ModelSerializer[ModelType]):
    serializer_field_mapping = serializers.ModelSerializer.serializer_field_mapping | {
        DateTimeField: LocalDateTimeField
    }
    _fields_by_class: ClassVar[dict[type, dict[str, AnyField]]] = {}

    def get_fields(self) -> dict[str, AnyField]:
        if type(self) not in self._fields_by_class:
            self._fields_by_class[type(self)] = super().get_fields()
        fields = self._fields_by_class[type(self)]
        return {name: _copy_field(field) for name, field in fields.items()}

    def to_representation(self, instance: ModelType) -> dict[str, Any]:
        return {name: read_value(instance) for name, read_value in self._readers.items()}

    @cached_property
    def _readers(self) -> dict[str, Callable[[ModelType], Any]]:
        return {name: _build_reader(field) for name, field in self.fields.items()}


def _copy_field(field: AnyField) -> AnyField:
    """A list's child reaches the request through its parent, so it needs a copy too."""
    is_list = isinstance(field, serializers.ListSerializer)
    return copy.deepcopy(field) if is_list else copy.copy(field)


def _build_reader(field: AnyField) -> Callable[[Model], Any]:
    if type(field) in PASSTHROUGH_FIELD_TYPES and len(field.source_attrs) == 1:
        return attrgetter(field.source_attrs[0])
    return partial(_serialize_attribute, field)


def _serialize_attribute(field: AnyField, instance: Model) -> Any:
    """Return None when `field.source` passes through a null or missing relation."""
    value: Any = instance
    for name in field.source_attrs:
        try:
            value = getattr(value, name)
        except ObjectDoesNotExist:
            return None
        if value is None:
            return None
    return field.to_representation(value)
