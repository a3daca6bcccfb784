async def get_log_page(admin, **parameters):
    response = await admin.client.get("/access-log", params=parameters)
    assert response.status_code == 200, response.text
    return response.json()


async def list_entries(admin, *fields, **parameters):
    """Return `fields` of each entry on the first page, oldest first."""
    items = (await get_log_page(admin, **parameters))["items"]
    return [tuple(item[field] for field in fields) for item in reversed(items)]
