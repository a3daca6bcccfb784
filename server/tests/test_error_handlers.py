async def test_unknown_route_has_the_error_format(client):
    response = await client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


async def test_malformed_json_returns_422(client):
    response = await client.post(
        "/auth/login", content="{", headers={"Content-Type": "application/json"}
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")
