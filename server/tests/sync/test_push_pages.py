"""The page that is returned with the results of mutations."""

from tests.support.sync import DRINK, RIDE, create_drink_mutations, create_mutation, post_sync


async def test_page_of_a_push_equals_a_later_pull(rider):
    response = await post_sync(
        rider,
        create_mutation("create", "drinks", "updated", DRINK),
        create_mutation("create", "drinks", "deleted", DRINK),
        create_mutation("delete", "drinks", "deleted"),
        create_mutation("update", "drinks", "updated", {"volumeMl": 250}),
    )

    assert [record["id"] for record in response["records"]] == ["deleted", "updated"]
    assert response | {"mutationResults": []} == await post_sync(rider)


async def test_page_of_a_push_starts_with_the_changes_of_another_phone(rider):
    await post_sync(rider, create_mutation("create", "drinks", "remote", DRINK))

    response = await post_sync(rider, create_mutation("create", "drinks", "local", DRINK))

    assert [record["id"] for record in response["records"]] == ["remote", "local"]


async def test_page_of_a_push_ends_at_max_page_bytes(rider):
    body = {"cursor": 0, "maxPageBytes": 32_000, "mutations": create_drink_mutations(200)}

    response = (await rider.post("/sync", json=body)).json()

    assert (len(response["records"]), response["cursor"], response["hasMore"]) == (170, 170, True)


async def test_page_of_a_push_and_a_pull_escape_text_alike(rider):
    text = 'Örebro "mud"\n\\ 🏍'
    fields = RIDE | {"notes": text, "distanceKm": 1e-7}

    response = await post_sync(rider, create_mutation("create", "rides", text, fields))

    assert [(record["id"], record["fields"]) for record in response["records"]] == [(text, fields)]
    assert (await post_sync(rider))["records"] == response["records"]
