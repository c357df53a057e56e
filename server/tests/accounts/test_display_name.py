import pytest

from tests.support.accounts import read_error


async def test_display_name_is_saved_trimmed(account):
    await account.patch_json("/me", {"displayName": "  Ada Lovelace "})

    assert (await account.get_json("/me"))["displayName"] == "Ada Lovelace"


@pytest.mark.parametrize(
    ("display_name", "expected_detail"),
    [
        ("   ", "Display name cannot be empty"),
        ("a" * 61, "Display name can have at most 60 characters"),
    ],
)
async def test_invalid_display_name_is_refused(account, display_name, expected_detail):
    response = await account.patch("/me", json={"displayName": display_name})

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["detail"] == expected_detail
