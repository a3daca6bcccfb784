def get_refusal(response):
    return response.status_code, response.json()["code"]


async def read_json(pending_response):
    response = await pending_response
    assert response.is_success, response.text
    return response.json() if response.content else None
