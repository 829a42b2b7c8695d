"""Every endpoint, with the roles that it serves and a valid request.

A `{placeholder}` is a key of `Dataset.ids`. A body is a literal, or a function of the dataset and
the sending user.
"""

from dataclasses import dataclass

from tests.api import bodies
from trato.credit.tests.factories import build_approval_body

SELLER, BIDDER, BUYER, APPLICANT = {"seller"}, {"bidder"}, {"buyer"}, {"applicant"}
DEALERS = {"dealer", "other_dealer"}
ADVISORS = {"advisor", "other_advisor"}
OPERATOR = {"operator"}
PARTIES = SELLER | BUYER
USERS = {"stranger"} | PARTIES | BIDDER | APPLICANT
MEMBERS = USERS | DEALERS | ADVISORS | OPERATOR
SIGNED_IN = MEMBERS | {"incomplete", "suspended"}
ALL_ROLES = SIGNED_IN | {"guest"}

NOTE = {"note": "No cumple los requisitos."}
REASON = {"reason": "No cumple los requisitos."}
RATE = {"kind": "withholdingTax", "value": 1, "effective_date": "2021-01-01", "source": "DIAN"}
NO_MUTED_CATEGORIES = {"muted_alerts": [], "muted_messages": []}
CHECKLIST_STEP = {"step": "inspection", "is_completed": True}


@dataclass(frozen=True)
class Endpoint:
    method: str
    url: str
    allowed_roles: set[str]
    body: object = None

    def __str__(self):
        return f"{self.method} {self.url}"


ACCOUNT_ROWS = [
    ("GET", "/health", ALL_ROLES),
    ("GET", "/config", ALL_ROLES),
    ("POST", "/auth/request", ALL_ROLES, {"contact": "new@example.com"}),
    ("POST", "/auth/verify", ALL_ROLES, bodies.build_code_verification),
    ("POST", "/auth/sign-out", SIGNED_IN),
    ("GET", "/me", SIGNED_IN),
    ("PUT", "/me", SIGNED_IN, bodies.build_profile),
    ("DELETE", "/me", SIGNED_IN),
    ("POST", "/me/contacts", SIGNED_IN, bodies.build_code_verification),
    ("PUT", "/me/language", SIGNED_IN, {"language": "en"}),
    ("GET", "/me/notification-settings", SIGNED_IN),
    ("PUT", "/me/notification-settings", SIGNED_IN, NO_MUTED_CATEGORIES),
    ("GET", "/me/notifications", SIGNED_IN),
    ("GET", "/me/notifications/summary", SIGNED_IN),
    ("POST", "/me/notifications/read-all", SIGNED_IN),
    ("POST", "/me/notifications/{notification}/read", SELLER),
    ("GET", "/me/partner-application", SIGNED_IN),
    ("POST", "/me/partner-application", USERS, bodies.build_partner_application),
]

CATALOG_ROWS = [
    ("GET", "/catalog/cities", ALL_ROLES),
    ("GET", "/catalog/makes", ALL_ROLES),
    ("GET", "/catalog/models?make_id={make}", ALL_ROLES),
    ("GET", "/catalog/regulatory-rates", ALL_ROLES),
    ("GET", "/price-reference?make=Nissan&model=Kicks&year=2021&km=30000", ALL_ROLES),
]

LISTING_ROWS = [
    ("GET", "/listings", ALL_ROLES),
    ("POST", "/listings", MEMBERS, bodies.build_new_listing),
    ("GET", "/listings/{active_listing}", ALL_ROLES),
    ("GET", "/l/{active_listing}", ALL_ROLES),
    ("POST", "/photos", MEMBERS, bodies.build_photo_upload),
    ("GET", "/plate-availability?plate=ABC123", MEMBERS),
    ("GET", "/me/listings", SIGNED_IN),
    ("GET", "/me/listings/{active_listing}", SELLER),
    ("PUT", "/me/listings/{active_listing}", SELLER, bodies.build_listing_edit),
    ("DELETE", "/me/listings/{active_listing}", SELLER),
    ("POST", "/me/listings/{active_listing}/pause", SELLER),
    ("POST", "/me/listings/{paused_listing}/resume", SELLER),
    ("GET", "/me/favourites", SIGNED_IN),
    ("PUT", "/me/favourites/{active_listing}", SIGNED_IN),
    ("DELETE", "/me/favourites/{active_listing}", SIGNED_IN),
    ("GET", "/listings/{active_listing}/questions", ALL_ROLES),
    ("POST", "/listings/{active_listing}/questions", MEMBERS - SELLER, {"text": "¿Tiene SOAT?"}),
    ("PUT", "/questions/{question}/answer", SELLER, {"answer": "No."}),
    ("POST", "/listings/{active_listing}/reports", MEMBERS - SELLER, {"category": "fraud"}),
    ("POST", "/plate-claims", MEMBERS - SELLER, bodies.build_plate_claim),
]

BID_ROWS = [
    ("GET", "/listings/{active_listing}/bids", SELLER),
    ("POST", "/listings/{active_listing}/bids", MEMBERS - SELLER, {"amount": 31_000_000}),
    ("GET", "/me/bids", SIGNED_IN),
    ("POST", "/bids/{bid}/accept", SELLER),
    ("POST", "/bids/{bid}/decline", SELLER),
    ("POST", "/bids/{bid}/withdraw", BIDDER),
    ("GET", "/introductions", SIGNED_IN),
    ("GET", "/introductions/{introduction}", PARTIES | OPERATOR),
    ("POST", "/introductions/{introduction}/contacted", PARTIES | OPERATOR),
    ("POST", "/introductions/{introduction}/fail", PARTIES | OPERATOR),
    ("POST", "/introductions/{introduction}/close", SELLER | OPERATOR),
    ("POST", "/introductions/{introduction}/checklist", PARTIES, CHECKLIST_STEP),
    ("PUT", "/introductions/{introduction}/id-number-sharing", PARTIES, {"is_shared": True}),
    ("POST", "/listings/{failed_listing}/reopen", SELLER),
]

DEALER_ROWS = [
    ("GET", "/listings/{active_listing}/dealer-opt-in", SELLER),
    ("PUT", "/listings/{active_listing}/dealer-opt-in", SELLER),
    ("DELETE", "/listings/{active_listing}/dealer-opt-in", SELLER),
    ("GET", "/listings/{active_listing}/dealer-offers", SELLER),
    ("POST", "/listings/{active_listing}/dealer-offers", DEALERS, bodies.build_dealer_offer),
    ("POST", "/dealer-offers/{offer}/choose", SELLER),
    ("POST", "/dealer-offers/{offer}/withdraw", {"dealer"}),
    ("GET", "/dealer/listings", DEALERS),
    ("GET", "/dealer/offers", DEALERS),
    ("GET", "/dealer/open-listings?id={active_listing}", DEALERS),
    ("GET", "/listings/{active_listing}/consignment", SELLER),
    ("POST", "/listings/{paused_listing}/consignment", SELLER),
    ("POST", "/consignments/{requested_consignment}/cancel", SELLER),
    ("GET", "/showroom", ALL_ROLES),
    ("POST", "/listings/{showroom_listing}/inquiries", MEMBERS - SELLER, {"message": "¿Sábado?"}),
    ("GET", "/me/inquiries", SIGNED_IN),
]

CREDIT_ROWS = [
    ("GET", "/credit/lenders", ALL_ROLES),
    ("GET", "/credit/applications", SIGNED_IN),
    ("POST", "/credit/applications", MEMBERS - APPLICANT, bodies.build_credit_application),
    ("GET", "/credit/applications/{credit_application}", APPLICANT),
    ("POST", "/credit/applications/{credit_application}/cancel", APPLICANT),
    ("POST", "/lender-responses/{approved_response}/choose", APPLICANT),
    ("POST", "/lender-responses/{pending_response}/reply", APPLICANT, {"text": "Sura"}),
    ("GET", "/lender-responses/{pending_response}", {"advisor"}),
    ("PUT", "/lender-responses/{pending_response}", {"advisor"}, build_approval_body()),
    ("GET", "/advisor/lender-responses", ADVISORS),
    ("GET", "/advisor/lender-responses/counts", ADVISORS),
]

DOCUMENT_ROWS = [
    ("GET", "/documents", SIGNED_IN),
    ("POST", "/documents", MEMBERS, bodies.build_document_upload),
    ("DELETE", "/documents/{document_set}", BUYER),
    ("GET", "/documents/{document_set}/files/{document_kind}", BUYER),
]

# (method, URL under /operator, body). Only the operator is allowed.
OPERATOR_ROWS = [
    ("GET", "/summary"),
    ("GET", "/catalog/makes"),
    ("POST", "/catalog/makes", {"name": "Zeekr"}),
    ("PUT", "/catalog/makes/{make}", {"name": "Nissan", "aliases": ["Datsun"]}),
    ("GET", "/catalog/models?make_id={make}"),
    ("POST", "/catalog/models", bodies.build_model),
    ("PUT", "/catalog/models/{model}", {"name": "Kicks", "first_year": 2016}),
    ("GET", "/price-references?model_id={model}"),
    ("POST", "/price-references", bodies.build_price_reference),
    ("PUT", "/price-references/{price_reference}", bodies.build_price_reference),
    ("DELETE", "/price-references/{price_reference}"),
    ("GET", "/regulatory-rates"),
    ("POST", "/regulatory-rates", RATE),
    ("PUT", "/regulatory-rates/{rate}", RATE),
    ("DELETE", "/regulatory-rates/{rate}"),
    ("GET", "/consignments"),
    ("POST", "/consignments/{requested_consignment}/approve"),
    ("POST", "/consignments/{requested_consignment}/reject", NOTE),
    ("POST", "/consignments/{approved_consignment}/remove", NOTE),
    ("POST", "/consignments/{approved_consignment}/close", {"sale_price": 39_000_000}),
    ("PUT", "/consignments/{approved_consignment}/position", {"index": 0}),
    ("GET", "/inquiries"),
    ("POST", "/inquiries/{inquiry}/answer", {"answer": "El sábado."}),
    ("GET", "/introductions?status=pending"),
    ("GET", "/lender-deliveries"),
    ("GET", "/partner-applications"),
    ("GET", "/partner-applications/{partner_application}"),
    ("POST", "/partner-applications/{partner_application}/approve"),
    ("POST", "/partner-applications/{partner_application}/reject", REASON),
    ("GET", "/partners"),
    ("GET", "/partners/{partner}"),
    ("POST", "/partners/{partner}/deactivate"),
    ("POST", "/partners/{partner}/reactivate"),
    ("POST", "/partners/{partner}/staff", bodies.build_staff_member),
    ("DELETE", "/partners/{partner}/staff/{staff_member}"),
    ("GET", "/reports"),
    ("GET", "/reports/{report}"),
    ("POST", "/reports/{report}/dismiss", REASON),
    ("POST", "/reports/{report}/take-down", REASON),
    ("POST", "/reports/{report}/suspend-seller", REASON),
    ("POST", "/account-lookup", bodies.build_account_lookup),
    ("GET", "/suspensions"),
    ("PUT", "/suspensions/{bidder}", REASON),
    ("DELETE", "/suspensions/{suspended_user}"),
]

ENDPOINTS = [
    *(Endpoint(*row) for row in ACCOUNT_ROWS + CATALOG_ROWS + LISTING_ROWS + BID_ROWS),
    *(Endpoint(*row) for row in DEALER_ROWS + CREDIT_ROWS + DOCUMENT_ROWS),
    *(Endpoint(method, f"/operator{url}", OPERATOR, *body) for method, url, *body in OPERATOR_ROWS),
]
