def get_error(response):
    """Return the status and error code of a refusal."""
    return response.status_code, response.json().get("code")


def create_headers(token):
    return {"Authorization": f"Bearer {token}"}
