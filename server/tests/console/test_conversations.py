def get_event_sequence(console):
    return int(console.get("/console/event-sequence").headers["X-Event-Sequence"])


def test_thread_shows_messages_oldest_first(console, whatsapp, agent):
    conversation_id = whatsapp.receive_text("Tem em branco?")
    agent.send_text(conversation_id, "Temos, sim")

    text = console.get_text(f"/console/conversations/{conversation_id}")

    assert text.index("Tem em branco?") < text.index("Bruno Lima Temos, sim")


def test_bold_text_is_rendered_with_its_content_escaped(console, whatsapp):
    conversation_id = whatsapp.receive_text("Fica *<i>R$ 90*")

    assert (
        "Fica <b>&lt;i&gt;R$ 90</b>"
        in console.get(f"/console/conversations/{conversation_id}").text
    )


def test_reading_leaves_the_conversation_unread(console, whatsapp, manager):
    conversation_id = whatsapp.receive_text()

    console.get_text(f"/console/conversations/{conversation_id}")

    assert manager.get_conversation(conversation_id)["unread_count"] == 1


def test_message_advances_the_polled_sequence(console, whatsapp):
    previous_sequence = get_event_sequence(console)

    whatsapp.receive_text()

    assert get_event_sequence(console) > previous_sequence
