BASE_URL = "http://roost.test"


def get_error(response):
    return response.status_code, response.json()["code"]
