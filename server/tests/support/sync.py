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


def create_ride_change(operation, base_fields, fields=None, **options):
    """A mutation of the ride "ride" by a phone that had `base_fields`."""
    return (
        create_mutation(operation, "rides", "ride", fields) | {"baseFields": base_fields} | options
    )


async def get_record(rider):
    [record] = (await post_sync(rider))["records"]
    return record


def get_conflict(sync_response):
    return sync_response["mutationResults"][-1].get("conflict")
