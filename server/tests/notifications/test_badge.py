def get_badge_count(user):
    return user.get_json("/notifications/badge")["unread_conversation_count"]


def test_badge_counts_conversations_and_not_messages(whatsapp, agent):
    whatsapp.receive_text()
    whatsapp.receive_text()

    assert get_badge_count(agent) == 1


def test_badge_omits_a_conversation_that_a_colleague_claimed(whatsapp, agent, second_agent):
    second_agent.claim_conversation(whatsapp.receive_text())

    assert get_badge_count(agent) == 0
