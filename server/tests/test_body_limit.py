from tests.support.accounts import read_error

FOUR_MEGABYTES = 4 * 1024 * 1024


def build_body(size):
    return b'{"displayName": "Grace"}'.ljust(size)


async def split_into_chunks(body):
    for offset in range(0, len(body), 65_536):
        yield body[offset : offset + 65_536]


async def patch_user(account, content):
    return await account.patch("/me", content=content, headers={"Content-Type": "application/json"})


async def test_body_at_limit_is_accepted(account):
    response = await patch_user(account, build_body(FOUR_MEGABYTES))

    assert response.json()["displayName"] == "Grace"


async def test_body_over_limit_is_refused(account):
    response = await patch_user(account, build_body(FOUR_MEGABYTES + 1))

    assert read_error(response) == (413, "payload_too_large")
    assert response.json()["detail"] == "This request is over the limit of 4 MB"


async def test_chunked_body_over_limit_is_refused(account):
    response = await patch_user(account, split_into_chunks(build_body(FOUR_MEGABYTES + 1)))

    assert "content-length" not in response.request.headers
    assert read_error(response) == (413, "payload_too_large")


async def test_upload_has_its_own_limit(account):
    response = await account.post("/libraries/import", files={"file": b"x" * 6 * 1024 * 1024})

    assert read_error(response) == (413, "payload_too_large")
    assert response.json()["detail"] == "This file is over the limit of 5 MB"
