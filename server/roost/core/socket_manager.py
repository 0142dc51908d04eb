from typing import Any

from socketio import AsyncManager, packet


class SequentialManager(AsyncManager):  # type: ignore[misc]
    """Delivers JSON events to the sockets of this process.

    The library's manager starts a task for each recipient, although sending only queues a packet.
    """

    async def emit(
        self, event: str, data: dict[str, Any], namespace: str, room: list[str], **_: object
    ) -> None:
        event_packet = packet.Packet(packet.EVENT, [event, data], namespace, binary=False)
        encoded_packet = event_packet.encode()
        for _socket_id, connection_id in self.get_participants(namespace, room):
            await self.server.eio.send(connection_id, encoded_packet)
