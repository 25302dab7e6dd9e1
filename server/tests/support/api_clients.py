from functools import partialmethod
from uuid import uuid4

from dev.accounts import create_access_token


class ApiClient:
    """Calls the API as one signed-in user."""

    def __init__(self, client, user):
        self._client = client
        self.id = str(user.id)
        with client.app.state.runtime.sessions.begin() as session:
            self.access_token = create_access_token(session, user)

    def send_request(self, method, path, headers=None, **options):
        authorization = {"Authorization": f"Bearer {self.access_token}"}
        return self._client.request(
            method, path, headers=authorization | (headers or {}), **options
        )

    get = partialmethod(send_request, "GET")
    post = partialmethod(send_request, "POST")
    patch = partialmethod(send_request, "PATCH")
    delete = partialmethod(send_request, "DELETE")

    def get_json(self, path, **params):
        return self.get(path, params=params).raise_for_status().json()

    def list_items(self, path, **params):
        return self.get_json(path, **params)["items"]

    def list_ids(self, path, **params):
        return [item["id"] for item in self.list_items(path, **params)]

    def list_event_data(self, event_type):
        events = self.list_items("/events", after_sequence=0)
        return [event["data"] for event in events if event["type"] == event_type]

    def create_record(self, path, **fields):
        return self.post(path, json={"id": str(uuid4()), **fields}).raise_for_status().json()

    def get_conversation(self, conversation_id):
        return self.get_json(f"/conversations/{conversation_id}")

    def list_messages(self, conversation_id):
        """Return the thread, oldest message first."""
        return self.list_items(f"/conversations/{conversation_id}/messages", limit=200)[::-1]

    def send_text(self, conversation_id, body="Olá"):
        return self.create_record(f"/conversations/{conversation_id}/messages", body=body)

    def claim_conversation(self, conversation_id, expected_assignee_id=None, **options):
        update = {"assignee_id": self.id, "expected_assignee_id": expected_assignee_id}
        return self.post(f"/conversations/{conversation_id}/assign", json=update, **options)
