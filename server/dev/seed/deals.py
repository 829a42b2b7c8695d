"""Sample questions and checklist progress on the sample listings."""

from dev.seed.tables import Row, get_user, read_rows, rewind_clock
from trato.marketplace.models import Introduction, Listing
from trato.marketplace.services.checklist import set_step_completion
from trato.marketplace.services.introductions import set_id_number_sharing
from trato.marketplace.services.questions import answer_question, ask_question


def seed_deals() -> None:
    for row in read_rows("questions.csv"):
        with rewind_clock(row):
            _create_question(row)
    for row in read_rows("checklist_steps.csv"):
        with rewind_clock(row):
            _complete_step(row)

    introduction = Introduction.objects.get(listing__plate="JNP164")
    set_id_number_sharing(user=introduction.buyer, introduction_id=introduction.id, is_shared=True)


def _create_question(row: Row) -> None:
    listing = Listing.objects.get(plate=row["plate"])
    question = ask_question(
        author=get_user(row["username"]), listing_id=listing.id, text=row["text"]
    )
    if row["answer"]:
        answer_question(seller=listing.seller, question_id=question.id, answer=row["answer"])


def _complete_step(row: Row) -> None:
    introduction = Introduction.objects.get(listing__plate=row["plate"])
    set_step_completion(
        user=getattr(introduction, row["role"]),
        introduction_id=introduction.id,
        step=row["step"],
        is_completed=True,
    )
