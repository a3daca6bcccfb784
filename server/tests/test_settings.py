from pathlib import Path

import pytest
from dotenv import dotenv_values
from pydantic import ValidationError

from homerounds.settings import DatabaseSettings, Settings

EXAMPLE_PATH = Path(__file__).parents[1] / ".env.example"


def test_example_file_lists_every_setting():
    assert {name.lower() for name in dotenv_values(EXAMPLE_PATH)} == set(Settings.model_fields)


def test_example_file_is_refused_until_it_has_a_secret(monkeypatch):
    monkeypatch.delenv("JWT_SECRET", raising=False)

    with pytest.raises(ValidationError, match=r"1 validation error for Settings\njwt_secret"):
        Settings(_env_file=EXAMPLE_PATH)


@pytest.mark.parametrize(
    "url", ["postgresql:///homerounds", "postgres://user:p%40ss@db:5433/homerounds?sslmode=require"]
)
def test_database_url_is_kept_as_given(url):
    assert str(DatabaseSettings(database_url=url).database_url) == url
