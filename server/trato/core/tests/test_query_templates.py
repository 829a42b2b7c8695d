import pytest

from trato.catalog.models import Make
from trato.catalog.tests.factories import MakeFactory
from trato.core.query_templates import Parameter, QueryTemplate

pytestmark = pytest.mark.django_db

MAKE_NAMES = Make.objects.values("name")


def test_each_fetch_uses_its_own_values():
    MakeFactory(name="Kia")
    MakeFactory(name="Mazda")
    template = QueryTemplate(MAKE_NAMES.filter(name=Parameter("name")))

    results = [template.fetch_rows(name=name) for name in ("Kia", "Mazda")]

    assert results == [[{"name": "Kia"}], [{"name": "Mazda"}]]


def test_constants_stay_beside_parameters():
    MakeFactory(name="Kia")
    MakeFactory(name="Otra", is_other=True)
    template = QueryTemplate(MAKE_NAMES.exclude(name="Otra").filter(id__gt=Parameter("last_id")))

    assert template.fetch_rows(last_id=0) == [{"name": "Kia"}]


def test_value_with_sql_characters_stays_text():
    MakeFactory(name="O'Neil 100%s")
    template = QueryTemplate(MAKE_NAMES.filter(name=Parameter("name")))

    assert template.fetch_rows(name="O'Neil 100%s") == [{"name": "O'Neil 100%s"}]


def test_condition_that_cannot_match_takes_no_query(django_assert_num_queries):
    template = QueryTemplate(MAKE_NAMES.filter(id__in=[]))

    with django_assert_num_queries(0):
        assert template.fetch_rows() == []
