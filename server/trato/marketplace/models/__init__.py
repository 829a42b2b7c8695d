from trato.marketplace.models.bid import Bid
from trato.marketplace.models.checklist import CompletedStep
from trato.marketplace.models.consignment import Consignment
from trato.marketplace.models.dealer_offer import DealerOffer
from trato.marketplace.models.favourite import Favourite
from trato.marketplace.models.inquiry import Inquiry
from trato.marketplace.models.introduction import Introduction
from trato.marketplace.models.listing import Listing
from trato.marketplace.models.photo import Photo
from trato.marketplace.models.question import Question

__all__ = [
    "Bid",
    "CompletedStep",
    "Consignment",
    "DealerOffer",
    "Favourite",
    "Inquiry",
    "Introduction",
    "Listing",
    "Photo",
    "Question",
]
