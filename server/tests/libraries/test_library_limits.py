import pytest

from tests.support.accounts import read_error


async def test_library_at_every_limit_is_saved(account):
    risks = [
        {"title": f"{number:0120d}", "description": "险" * 500, "category": "c" * 60}
        for number in range(1000)
    ]

    library = await account.post_json("/libraries", {"name": "n" * 80, "risks": risks})

    assert library["riskCount"] == 1000


@pytest.mark.parametrize(
    ("fields", "expected_detail"),
    [
        ({"name": " "}, "Name cannot be empty"),
        ({"name": "n" * 81}, "Name can have at most 80 characters"),
        ({"risks": [{"title": " ab "}]}, "Risk 1: Title must have at least 3 characters"),
        ({"risks": [{"title": "t" * 121}]}, "Risk 1: Title can have at most 120 characters"),
        (
            {"risks": [{"title": "Fire", "description": "d" * 501}]},
            "Risk 1: Description can have at most 500 characters",
        ),
        (
            {"risks": [{"title": "Fire", "category": "c" * 61}]},
            "Risk 1: Category can have at most 60 characters",
        ),
        (
            {"risks": [{"title": f"Risk {number}"} for number in range(1001)]},
            "Risks can have at most 1,000 entries",
        ),
    ],
)
async def test_library_past_a_limit_is_refused(account, fields, expected_detail):
    response = await account.post("/libraries", json={"name": "Move", "risks": [], **fields})

    assert read_error(response) == (422, "invalid_input")
    assert response.json()["detail"] == expected_detail
