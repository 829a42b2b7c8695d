from typing import Any

from rest_framework import serializers

from trato.accounts.id_numbers import normalize_id_number, validate_id_number
from trato.accounts.models import Partner, User
from trato.catalog.fields import CatalogIdField
from trato.catalog.models import City
from trato.catalog.serializers import CitySerializer
from trato.core.errors import InvalidFieldError
from trato.core.fields import ContactField, PhoneField
from trato.core.serializers import ResponseSerializer


class PartnerSerializer(ResponseSerializer[Partner]):
    class Meta:
        model = Partner
        fields = ("id", "kind", "name", "is_active")


class UserSerializer(ResponseSerializer[User]):
    """The signed-in user's own account."""

    role = serializers.ChoiceField(User.Role.choices, source="effective_role")
    partner = PartnerSerializer(allow_null=True)
    city = CitySerializer(allow_null=True)
    email = serializers.CharField(allow_blank=True)

    class Meta:
        model = User
        fields = (
            "id",
            "role",
            "partner",
            "email",
            "phone",
            "unverified_phone",
            "full_name",
            "id_type",
            "id_number",
            "city",
            "language",
            "is_profile_complete",
            "suspended_at",
            "suspension_reason",
        )


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    user = UserSerializer()


class LanguageSerializer(serializers.Serializer[Any]):
    language = serializers.ChoiceField(User.Language.choices, default=User.Language.SPANISH)


class CodeRequestSerializer(LanguageSerializer):
    contact = ContactField()


class CodeVerificationSerializer(serializers.Serializer[Any]):
    contact = ContactField()
    code = serializers.RegexField(r"^[0-9]{6}$")


class ProfileSerializer(serializers.Serializer[Any]):
    full_name = serializers.CharField(min_length=3, max_length=120)
    id_type = serializers.ChoiceField(User.IdType.choices)
    id_number = serializers.CharField(max_length=32)
    city_id = CatalogIdField(source="city", queryset=City.objects.all())
    unverified_phone = PhoneField(required=False, allow_blank=True)
    privacy_accepted = serializers.BooleanField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not attrs.pop("privacy_accepted"):
            raise InvalidFieldError(
                field="privacy_accepted",
                code="privacy_not_accepted",
                detail="privacy_accepted must be true.",
            )
        id_number = normalize_id_number(attrs["id_number"])
        validate_id_number(id_type=attrs["id_type"], id_number=id_number)
        return {**attrs, "id_number": id_number, "full_name": " ".join(attrs["full_name"].split())}
