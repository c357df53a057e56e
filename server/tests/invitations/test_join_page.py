import pytest


@pytest.mark.parametrize("code", ["K7M2QX", "k7m-2qx"])
async def test_page_shows_code_and_links_to_app(client, code):
    response = await client.get(f"/join/{code}")

    assert response.headers["Content-Type"] == "text/html; charset=utf-8"
    assert "<strong>K7M2QX</strong>" in response.text
    assert 'href="riskdeck://join/K7M2QX"' in response.text


async def test_link_uses_configured_prefix(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "app_link_prefix", "exp://metro.example:8081/--/")

    response = await client.get("/join/K7M2QX")

    assert 'href="exp://metro.example:8081/--/join/K7M2QX"' in response.text


async def test_page_does_not_reveal_whether_code_exists(client, team):
    existing_code_page = await client.get(f"/join/{team.join_code}")
    unknown_code_page = await client.get("/join/K7M2QX")

    assert existing_code_page.text.replace(team.join_code, "K7M2QX") == unknown_code_page.text


@pytest.mark.parametrize("code", ["K7M", "<ABCD>", "CALL0123456789"])
async def test_malformed_code_is_explained_and_not_echoed(client, code):
    response = await client.get(f"/join/{code}")

    assert "This link is incomplete" in response.text
    assert code not in response.text
