import json
import uuid

from django.core.files.uploadedfile import SimpleUploadedFile

SELLER = {
    "id_type": "CC",
    "id_number": "1020304050",
    "given_names": "Laura",
    "first_surname": "Gómez",
    "second_surname": None,
    "address": "Cra. 7 # 45-10",
    "city": "Bogotá",
    "phone": "+573001234567",
}
BUYER = {
    "id_type": "NIT",
    "id_number": "9001234568",
    "second_surname": None,
    "company_name": "María José Muñoz & Peña <hijos>",
    "representative": {"full_name": "María José Muñoz", "id_type": "PAS", "id_number": "AB123456"},
    "address": "Calle 10 # 43-20",
    "city": "Medellín",
    "phone": "+573109876543",
}
TERMS = {
    "payment_terms": "Transferencia a la firma",
    "km": 67_000,
    "delivery_date": "2026-06-02",
    "lien": "none",
    "penalty_percent": 10,
    "signing_city": "Bogotá",
    "signing_date": "2026-06-01",
}
DETAILS = {
    "plate": "JKL427",
    "price": 71_200_000,
    "seller": SELLER,
    "buyer": BUYER,
    "vehicle": {
        "vehicle_class": "suv",
        "make": "Nissan",
        "model": "Kicks",
        "year": 2021,
        "color": "Naranja",
        "fuel": "gasoline",
        "displacement": 1598,
        "capacity": 5,
        "body_type": "Wagon",
        "service_type": "private",
        "engine_number": "HR16-123456T",
        "chassis_number": "3N8CP5HD1ML123456",
        "serial_number": None,
        "vin": "3N8CP5HD1ML123456",
        "restamped_parts": [],
        "armor": "none",
        "registration_city": "Bogotá",
    },
    "terms": TERMS,
    "agent": {"role": "buyer"},
}


def create_pdf(body=b"page"):
    return create_file(b"%PDF-1.4\n" + body + b"\n%%EOF\n")


def create_file(content):
    return SimpleUploadedFile("document.pdf", content, content_type="application/pdf")


def build_document_parts(*, detail_changes=None, **part_changes):
    """Return the parts of a valid set. A part changed to None is left out."""
    parts = {
        "id": str(uuid.uuid4()),
        "generated_at": "2026-06-01T15:00:00Z",
        "details": json.dumps({**DETAILS, **(detail_changes or {})}),
        "sale_contract": create_pdf(b"sale"),
        "transfer_form": create_pdf(b"form"),
        "mandate_contract": create_pdf(b"mandate"),
        **part_changes,
    }
    return {name: part for name, part in parts.items() if part is not None}


def upload_document_set(client, **changes):
    return client.post("/documents", build_document_parts(**changes), format="multipart")
