import json

from dev.messenger_payloads import build_event, build_messenger_envelope
from dev.replay import load_envelopes

GRAPH_API_URL = "http://localhost/graph"


def write_envelope(path):
    attachment = {"type": "share", "payload": {"url": "https://example.com/post"}}
    event = build_event("1", "2", {"message": {"mid": "m_1", "attachments": [attachment]}})
    path.write_text(json.dumps(build_messenger_envelope("instagram", "2", event)))


def list_messages(directory):
    envelopes = load_envelopes(directory, GRAPH_API_URL)
    return [envelope["entry"][0]["messaging"][0]["message"] for _, envelope in envelopes]


def test_urls_are_rewritten_to_the_fake_graph_api(tmp_path):
    write_envelope(tmp_path / "a.json")

    [message] = list_messages(tmp_path)

    assert message["attachments"][0]["payload"]["url"].startswith(f"{GRAPH_API_URL}/files/")


def test_message_ids_differ_between_files_and_not_between_replays(tmp_path):
    write_envelope(tmp_path / "a.json")
    write_envelope(tmp_path / "b.json")

    messages = list_messages(tmp_path) + list_messages(tmp_path)

    assert len({message["mid"] for message in messages}) == 2
