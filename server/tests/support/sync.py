from uuid import uuid4

DRINK = {"date": "2027-06-15", "volumeMl": 500}
RIDE = {
    "dateTime": "2027-06-15T09:30:00+02:00",
    "type": "race",
    "plannedMin": 120,
    "intensity": 3,
    "status": "planned",
}


def create_mutation(operation, collection, record_id, fields=None):
    return {
        "mutationId": str(uuid4()),
        "operation": operation,
        "collection": collection,
        "id": record_id,
        "fields": fields or {},
    }


def create_drink_mutations(count):
    return [create_mutation("create", "drinks", str(uuid4()), DRINK) for _ in range(count)]


async def post_sync(rider, *mutations, cursor=0, epoch=None):
    body = {"cursor": cursor, "epoch": epoch, "mutations": mutations}
    return (await rider.post("/sync", json=body)).raise_for_status().json()


def get_statuses(sync_response):
    return [result["status"] for result in sync_response["mutationResults"]]
