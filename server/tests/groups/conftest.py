import pytest


@pytest.fixture
async def owner_socket(group, connect_socket):
    return await connect_socket(group.owner)


@pytest.fixture
async def member_socket(group, connect_socket):
    return await connect_socket(group.member)


@pytest.fixture
async def message_path(group, owner_socket):
    """The path of a message "Hello" from the owner."""
    acknowledgement = await owner_socket.send_message(group.id, "Hello", "hello")
    return f"{group.path}/messages/{acknowledgement['data']['id']}"
