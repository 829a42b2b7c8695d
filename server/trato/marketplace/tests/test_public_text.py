import pytest

from trato.core.errors import InvalidFieldError
from trato.marketplace.public_text import validate_buyer_text, validate_seller_text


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
        validate_seller_text(field="description", text=text, plate="JKL427")

    assert error.value.get_codes() == {"description": [expected_code]}


@pytest.mark.parametrize(
    "text",
    ["120.000 km", "$ 3.100.000.000", "XRE300", "Mazda 3 2018 120000 km", "Muy bueno.Me urge"],
)
def test_ordinary_text_passes(text):
    assert validate_seller_text(field="description", text=text, plate="JKL427") is None


@pytest.mark.usefixtures("starter_catalog")
@pytest.mark.parametrize(
    ("vehicle_type", "text"),
    [
        ("car", "¿Es el JKL427?"),
        ("car", "placa jkl-427"),
        ("car", "J K L 4 2 7"),
        ("car", "JK L427"),
        ("car", "J.K.L.4.2.7"),
        ("car", "ＪＫＬ４２７"),
        ("car", "¿Es la CON 120?"),
        ("car", "¿Es la con120?"),
        ("car", "¿Es el KIA 427?"),
        ("car", "¿ES EL JKL 427?"),
        ("car", "¿Es el a b c 123?"),
        ("car", "¿El JKL 427 mira al mar?"),
        ("car", "¿Recibe una XRE300 por el JKL427?"),
        ("motorcycle", "¿Es la JKL42D?"),
        ("motorcycle", "jkl 42 d"),
    ],
)
def test_buyer_text_with_any_plate_is_refused(vehicle_type, text):
    with pytest.raises(InvalidFieldError) as error:
        validate_buyer_text(field="text", text=text, vehicle_type=vehicle_type)

    assert error.value.get_codes() == {"text": ["contains_plate"]}


@pytest.mark.usefixtures("starter_catalog")
@pytest.mark.parametrize("vehicle_type", ["car", "motorcycle"])
@pytest.mark.parametrize(
    "text",
    [
        "¿Recibe una XRE300?",
        "¿Recibe una nkd 125 o una KTM 390?",
        "¿Es el BMW 328 o la GLC 300?",
        "¿Lo deja por 120? Doy 105 ya",
        "¿Lo deja por 45M, o por 44 y el traspaso?",
        "¿SIGUE CON 120.000 KM?",
        "¿Va a 120 sin vibrar?",
        "¿Rin 17 o 18?",
        "Would you sell it for 110?",
        "¿LO DEJA POR 120?",
        "¿LA DEJA POR 12 Y EL TRASPASO?",
        "Le pago hoy 120",
        "Buen dia. 120 le sirven?",
        "Ofrezco COP 120 millones",
        "¿Tiene el ABS 100% funcional?",
        "¿Puedo verla hoy 10 a.m.?",
        "¿Está cerca a la Cll 170 o a la Cra 80 y 30?",
        "¿El SOAT vence en dic 26 o antes?",
        "¿Es la TXL 3.0 7 puestos?",
        "¿Recibe una moto mod 22 y encimo?",
        "¿Recibe un C 200?",
        "¿Recibe una NKD 125 o GN125?",
        "¿Recibe la R15 o FZ25 y encima?",
    ],
)
def test_ordinary_buyer_text_passes(vehicle_type, text):
    assert validate_buyer_text(field="text", text=text, vehicle_type=vehicle_type) is None
