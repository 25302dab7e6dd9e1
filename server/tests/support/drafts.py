from uuid import uuid4

from dev.sample_media import SAMPLE_FILES
from tests.support.media_files import upload_file


def post_draft(user, conversation_id, **fields):
    draft = {"id": str(uuid4()), "body": "Olá", **fields}
    return user.post(f"/conversations/{conversation_id}/messages", json=draft)


def upload_sample(user, media_type):
    sample = SAMPLE_FILES[media_type]
    return upload_file(user, sample.build_content(), sample.file_name, sample.mime)["id"]


def list_outcomes(user, conversation_id):
    """Return the error, or else the status, of each outbound message."""
    messages = user.list_messages(conversation_id)
    return [item["error"] or item["status"] for item in messages if item["direction"] == "out"]
