from uuid import uuid4

from dev.fakes.push_gateway import devices_by_token


def list_notification_kinds(user):
    return [item["kind"] for item in user.list_event_data("notification.created")]


def register_device(user, token=None, platform="ios", **fields):
    """Return the fake gateway's device for the token that `user` registers."""
    token = token or uuid4().hex
    update = {"push_token": token, "push_platform": platform, **fields}
    user.patch("/me", json=update).raise_for_status()
    return devices_by_token[token]


def list_push_messages(device):
    return [notification["message"] for notification in device.notifications]


def transfer_conversation(user, conversation_id, assignee):
    update = {
        "assignee_id": assignee.id,
        "expected_assignee_id": user.get_conversation(conversation_id)["assignee_id"],
    }
    user.post(f"/conversations/{conversation_id}/assign", json=update).raise_for_status()
