"""Nothing from an earlier assignment carries over to the next."""

from tests.factories import BASE_LAT, BASE_LNG
from tests.responses import get_refusal
from tests.visits.helpers import create_request, create_visit, get_request, post_action


async def accept_again(owner, provider, request):
    version = (await get_request(owner, request))["version"]
    await post_action(provider, request, "accept", version=version)


async def test_second_release_after_check_in_is_refused(manager, nurse):
    request = await create_visit(manager, nurse, "accepted")
    await post_action(manager, request, "release")
    await accept_again(manager, nurse, request)
    for action in ("en-route", "check-in"):
        await post_action(nurse, request, action)

    assert get_refusal(await post_action(manager, request, "release")) == (409, "wrong_status")


async def test_position_for_travel_before_a_release_is_refused(manager, nurse):
    request = await create_visit(manager, nurse, "en_route")
    await post_action(manager, request, "release")
    await accept_again(manager, nurse, request)
    position = {"action": "start_travel", "lat": BASE_LAT, "lng": BASE_LNG, "accuracyM": 10}

    response = await nurse.client.post(f"/requests/{request['id']}/position", json=position)

    assert get_refusal(response) == (409, "position_not_expected")


async def test_direct_offer_ends_when_the_provider_withdraws(manager, nurse):
    request = await create_request(manager)
    await post_action(manager, request, "ask", providerId=str(nurse.id))
    await post_action(nurse, request, "accept")

    await post_action(nurse, request, "withdraw")

    [item] = (await nurse.client.get("/requests/open")).json()["items"]
    assert item["isDirectOffer"] is False
