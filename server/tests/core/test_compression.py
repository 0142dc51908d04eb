from tests.support.sync import create_drink_mutations, post_sync


async def test_page_of_records_is_compressed(rider):
    await post_sync(rider, *create_drink_mutations(100))

    response = await rider.post("/sync", json={"cursor": 0})

    assert response.headers["Content-Encoding"] == "gzip"
    assert response.num_bytes_downloaded < len(response.content) / 3


async def test_client_that_does_not_accept_gzip_gets_plain_json(rider):
    await post_sync(rider, *create_drink_mutations(100))
    rider.headers["Accept-Encoding"] = "identity"

    response = await rider.post("/sync", json={"cursor": 0})

    assert "Content-Encoding" not in response.headers
