from itertools import count
from uuid import UUID, uuid4

from shutterbeam.accounts.locking import lock_user
from shutterbeam.core.database import create_session, get_current_time
from shutterbeam.credits.service import grant_credits
from tests.support.images import create_jpeg

PASSWORD = "correct horse battery"


class Account:
    """A registered user. get, post, put and delete send its token and return the response."""

    def __init__(self, client, run_tasks):
        self.client = client
        self.run_tasks = run_tasks
        self.email = f"{uuid4().hex}@example.com"
        response = client.post(
            "/auth/register",
            json={"email": self.email, "password": PASSWORD, "displayName": "Photographer"},
        )
        body = response.raise_for_status().json()
        self.id = UUID(body["user"]["id"])
        self.headers = {"Authorization": f"Bearer {body['token']}"}
        self.file_numbers = count(1)

    def request(self, method, path, **options):
        return self.client.request(method, path, headers=self.headers, **options)

    def get(self, path, **options):
        return self.request("GET", path, **options)

    def post(self, path, **options):
        return self.request("POST", path, **options)

    def put(self, path, **options):
        return self.request("PUT", path, **options)

    def delete(self, path, **options):
        return self.request("DELETE", path, **options)

    def get_balance(self):
        return self.get("/credits").json()["balance"]

    def add_credits(self, amount):
        with create_session() as database:
            user = lock_user(database, self.id)
            grant_credits(database, user, amount, uuid4().hex)
            database.commit()

    def create_event(self, **fields):
        body = {"name": "Spring Gala", "date": get_current_time().date().isoformat(), **fields}
        return self.post("/events", json=body).raise_for_status().json()

    def update_event(self, event, **fields):
        return self.put(f"/events/{event['id']}", json=fields).raise_for_status().json()

    def upload(self, event, data=None, **fields):
        """Send a file, by default a small JPEG with a new name, and return the response."""
        return self.post(
            f"/events/{event['id']}/photos",
            files={"file": ("upload", create_jpeg() if data is None else data)},
            data={"fileName": f"DSC_{next(self.file_numbers):04}.JPG", **fields},
        )

    def add_photo(self, event, data=None, **fields):
        """Upload a file, run its tasks, and return the photo."""
        photo = self.upload(event, data, **fields).raise_for_status().json()
        self.run_tasks()
        return self.get_photo(photo)

    def get_photo(self, photo):
        return self.get(f"/photos/{photo['id']}").raise_for_status().json()
