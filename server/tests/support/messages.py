import asyncpg

INSERT_OWNER_MESSAGES = """
    INSERT INTO chat_messages (group_id, user_id, client_id, text, is_deleted)
    SELECT id, owner_id, number::text, 'River crossing is washed out. Take trail ' || number, false
    FROM groups, generate_series(1, $2) AS number WHERE id = $1
    RETURNING id
"""


async def insert_owner_messages(database_url, group_id, message_count):
    """Insert messages by the group's owner, and return the id of the middle one."""
    connection = await asyncpg.connect(database_url)
    rows = await connection.fetch(INSERT_OWNER_MESSAGES, group_id, message_count)
    await connection.execute("ANALYZE chat_messages")
    await connection.close()
    return int(rows[message_count // 2]["id"])
