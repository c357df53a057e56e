async def test_json_response_forbids_caching(account):
    response = await account.get("/me")

    assert response.headers["Cache-Control"] == "no-store"
