import asyncio
from unittest.mock import ANY

import pytest

from tests.support.accounts import read_error, read_json


def build_library_input(*titles, name="Warehouse move"):
    return {"name": name, "risks": [{"title": title} for title in titles]}


async def create_library(account, *titles):
    """Return the new library's path."""
    library = await account.post_json("/libraries", build_library_input(*titles))
    return f"/libraries/{library['id']}"


async def get_titles(account, library_path):
    return [risk["title"] for risk in (await account.get_json(library_path))["risks"]]


async def test_created_library_is_returned_with_its_risks(account):
    risk = {"title": "Stock is lost", "description": "In transit.", "category": "Operations"}

    library = await account.post_json("/libraries", {"name": " Move ", "risks": [risk]})

    assert library == {
        "id": ANY,
        "name": "Move",
        "builtIn": False,
        "builtInKey": None,
        "riskCount": 1,
        "risks": [{"id": ANY, **risk}],
    }


async def test_own_libraries_are_listed_before_built_in_ones(account):
    await create_library(account)

    libraries = await account.get_json("/libraries")

    assert [(entry["name"], entry["builtIn"], entry["riskCount"]) for entry in libraries] == [
        ("Warehouse move", False, 0),
        ("General Business", True, 30),
        ("Cybersecurity", True, 30),
        ("Environment", True, 30),
        ("Pandemic", True, 30),
        ("Startup", True, 30),
        ("Projects", True, 30),
    ]


async def test_library_of_another_user_is_not_listed(account, create_account):
    await create_library(await create_account(), "Fire")

    assert len(await account.get_json("/libraries")) == 6


@pytest.mark.parametrize("method", ["GET", "PUT", "DELETE"])
async def test_library_of_another_user_is_not_found(account, create_account, method):
    library_path = await create_library(await create_account(), "Fire")

    response = await account.request(method, library_path, json=build_library_input())

    assert read_error(response) == (404, "not_found")


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_built_in_library_is_read_only(account, method):
    library_path = f"/libraries/{(await account.get_json('/libraries'))[0]['id']}"

    response = await account.request(method, library_path, json=build_library_input())

    assert read_error(response) == (403, "forbidden")


async def test_built_in_library_can_be_posted_as_a_copy(account):
    library_path = f"/libraries/{(await account.get_json('/libraries'))[0]['id']}"

    copy = await account.post_json("/libraries", await account.get_json(library_path))

    assert (copy["builtIn"], copy["riskCount"]) == (False, 30)


async def test_put_adds_deletes_and_reorders_risks(account):
    library_path = await create_library(account, "Fire", "Flood", "Theft")

    read_json(await account.put(library_path, json=build_library_input("Theft", "Storm", "Fire")))

    assert await get_titles(account, library_path) == ["Theft", "Storm", "Fire"]


async def test_put_renames_library(account):
    library_path = await create_library(account)

    read_json(await account.put(library_path, json=build_library_input(name="Office move")))

    assert (await account.get_json(library_path))["name"] == "Office move"


async def test_concurrent_puts_leave_one_complete_version(account):
    library_path = await create_library(account, "Fire")
    versions = [["Fire", "Flood"], ["Theft", "Fire"], ["Storm"]]

    responses = await asyncio.gather(
        *(account.put(library_path, json=build_library_input(*titles)) for titles in versions)
    )

    assert [response.status_code for response in responses] == [200, 200, 200]
    assert await get_titles(account, library_path) in versions


@pytest.mark.parametrize(
    ("title", "duplicate"), [("Fire", " FIRE "), ("Straße", "STRASSE"), ("Café", "Cafe\u0301")]
)
async def test_duplicate_title_is_refused_by_position(account, title, duplicate):
    response = await account.post("/libraries", json=build_library_input(title, "Flood", duplicate))

    assert read_error(response) == (409, "duplicate_title")
    assert response.json()["detail"].startswith("Risks 1 and 3 have the same title")


async def test_refused_put_changes_nothing(account):
    library_path = await create_library(account, "Fire")

    await account.put(library_path, json=build_library_input("Flood", "flood"))

    assert await get_titles(account, library_path) == ["Fire"]


async def test_deleted_library_is_not_found(account):
    library_path = await create_library(account, "Fire")

    assert (await account.delete(library_path)).status_code == 204
    assert read_error(await account.get(library_path)) == (404, "not_found")
