import pytest

from dev.messenger_payloads import build_event
from tests.support.messenger import CUSTOMER_ID
from tests.support.times import get_past_time


@pytest.mark.parametrize(
    ("driver_name", "profile", "expected_name"),
    [
        ("messenger", {"first_name": "Ana", "last_name": "Souza"}, "Ana Souza"),
        ("instagram", {"name": "Ana Souza", "username": "ana"}, "Ana Souza"),
        ("instagram", {"name": None, "username": "ana"}, "@ana"),
        ("instagram", {}, "Instagram 1234"),
    ],
)
def test_contact_is_named_from_the_profile(
    request, agent, graph_api, driver_name, profile, expected_name
):
    graph_api.profiles[CUSTOMER_ID] = profile

    request.getfixturevalue(driver_name).receive_message()

    assert agent.list_event_data("conversation.updated")[-1]["contact"]["name"] == expected_name


def test_each_attachment_is_a_message_stored_once(instagram, agent, build_attachment):
    attachments = [
        build_attachment("image"),
        build_attachment("file", "document-1/nota%20fiscal.pdf"),
    ]

    instagram.receive_message("Veja", mid="m_1", attachments=attachments)
    conversation_id = instagram.receive_message("Veja", mid="m_1", attachments=attachments)

    image, file = agent.list_messages(conversation_id)
    assert (image["body"], image["media_mime"]) == ("Veja", "image/jpeg")
    assert (file["body"], file["media_file_name"]) == (None, "nota fiscal.pdf")


def test_unsend_erases_every_attachment(instagram, agent, build_attachment):
    attachments = [build_attachment("image", "image-1"), build_attachment("image", "image-2")]
    instagram.receive_message(mid="m_1", attachments=attachments)

    conversation_id = instagram.receive_message(None, mid="m_1", is_deleted=True)

    messages = agent.list_messages(conversation_id)
    assert [(item["kind"], item["media_url"]) for item in messages] == [("deleted", None)] * 2


def test_story_mention_is_linked_and_not_downloaded(instagram, agent, graph_api, build_attachment):
    conversation_id = instagram.receive_message(
        None, attachments=[build_attachment("story_mention")]
    )

    [message] = agent.list_messages(conversation_id)
    assert (message["kind"], message["details"]["links"][0]["kind"]) == ("link", "story_mention")
    assert graph_api.file_requests == []


def test_story_reply_links_its_story(instagram, agent):
    story = {"id": "1", "url": "https://example.com/story"}

    [message] = agent.list_messages(instagram.receive_message("Lindo!", reply_to={"story": story}))

    [link] = message["details"]["links"]
    assert (message["body"], link["kind"], link["url"]) == ("Lindo!", "story_reply", story["url"])


def test_postback_without_an_id_is_stored_once(messenger, agent):
    event = {"sent_at": get_past_time(), "postback": {"title": "Começar", "payload": "START"}}

    messenger.receive_event(**event)
    conversation_id = messenger.receive_event(**event)

    assert [item["body"] for item in agent.list_messages(conversation_id)] == ["Começar"]


def test_reaction_is_shown_on_its_target(instagram, agent):
    conversation_id = instagram.receive_message(mid="m_1")

    instagram.receive_event(reaction={"mid": "m_1", "action": "react", "emoji": "❤️"})

    assert agent.list_messages(conversation_id)[0]["customer_reaction"] == "❤️"


def test_edit_replaces_the_text(messenger, agent):
    conversation_id = messenger.receive_message(mid="m_1")

    messenger.receive_event(message_edit={"mid": "m_1", "text": "Bom dia", "num_edit": 1})

    assert agent.list_messages(conversation_id)[0]["body"] == "Bom dia"


def test_echo_from_another_app_joins_the_recipients_conversation(instagram, agent):
    conversation_id = instagram.receive_message()
    echo = {"message": {"mid": "m_2", "text": "Oi!", "is_echo": True}}

    instagram.post_event(build_event(instagram.channel.external_id, CUSTOMER_ID, echo))

    assert [item["direction"] for item in agent.list_messages(conversation_id)] == ["in", "out"]
