import re
from uuid import uuid4

import pytest
from fastapi.routing import iter_route_contexts

from roost.main import ROUTERS

PUBLIC_ROUTES = {
    "GET /health",
    "POST /auth/session",
    "GET /join/{code}",
    "GET /strava/callback",
    "GET /strava/webhook/{verifyToken}",
    "POST /strava/webhook/{verifyToken}",
}


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer invalid"}])
async def test_every_route_outside_the_public_list_needs_a_valid_token(client, headers):
    statuses = {}
    for router in ROUTERS:
        for route in iter_route_contexts(router.routes):
            url = re.sub(r"{[^}]+}", str(uuid4()), route.path)
            for method in route.methods:
                response = await client.request(method, url, headers=headers)
                statuses[f"{method} {route.path}"] = response.status_code

    assert statuses["POST /sync"] == 401
    assert {route for route, status in statuses.items() if status != 401} - PUBLIC_ROUTES == set()
