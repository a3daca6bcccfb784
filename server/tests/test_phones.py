import pytest

from homerounds.errors import InvalidFieldError
from homerounds.phones import normalise_phone


@pytest.mark.parametrize(
    "text", ["(202) 555-0142", "202.555.0142", "1 202 555 0142", "+12025550142"]
)
def test_phone_is_normalised_to_e164(text):
    assert normalise_phone(text, region="US", field="phone") == "+12025550142"


@pytest.mark.parametrize("text", ["+84 1664223299", "555-0142", "call me", "202 555 0142 ext. 12"])
def test_invalid_phone_is_refused(text):
    with pytest.raises(InvalidFieldError):
        normalise_phone(text, region="US", field="phone")
