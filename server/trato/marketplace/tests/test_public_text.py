import pytest

from trato.core.errors import InvalidFieldError
from trato.marketplace.public_text import validate_public_text


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("Llámame al 310 555 1234", "contains_phone"),
        ("3105551234", "contains_phone"),
        ("+57 (310) 555-12-34", "contains_phone"),
        ("310.555.1234", "contains_phone"),
        ("Fijo 601 234 5678", "contains_phone"),
        ("Escribe a laura@example.com", "contains_email"),
        ("Fotos en www.example.co", "contains_url"),
        ("wa.me/57", "contains_url"),
        ("Placa jkl-427", "contains_plate"),
    ],
)
def test_contact_data_is_refused(text, expected_code):
    with pytest.raises(InvalidFieldError) as error:
        validate_public_text(field="description", text=text, plate="JKL427")

    assert error.value.get_codes() == {"description": [expected_code]}


@pytest.mark.parametrize(
    "text",
    ["120.000 km", "$ 3.100.000.000", "XRE300", "Mazda 3 2018 120000 km", "Muy bueno.Me urge"],
)
def test_ordinary_text_passes(text):
    assert validate_public_text(field="description", text=text, plate="JKL427") is None
