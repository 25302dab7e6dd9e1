from dev.webhook_payloads import build_message
from tests.support.messenger import CUSTOMER_ID


def read_conversation(user, conversation_id, worker, **marker):
    user.post(f"/conversations/{conversation_id}/read", json=marker).raise_for_status()
    worker.run_queued_tasks()


def test_receipt_names_the_last_message_that_the_agent_saw(whatsapp, agent, worker, graph_api):
    seen, unseen = (build_message("text", {"body": body}) for body in "12")
    conversation_id = whatsapp.receive_messages(seen, unseen)
    seen_sequence = agent.list_messages(conversation_id)[0]["sequence"]

    read_conversation(agent, conversation_id, worker, through_sequence=seen_sequence)

    assert [item["message_id"] for item in graph_api.read_receipts] == [seen["id"]]


def test_reading_twice_sends_one_receipt(instagram, agent, worker, graph_api):
    conversation_id = instagram.receive_message()

    read_conversation(agent, conversation_id, worker)
    read_conversation(agent, conversation_id, worker)

    assert [item["recipient"]["id"] for item in graph_api.read_receipts] == [CUSTOMER_ID]


def test_manager_reads_a_colleagues_conversation_without_a_receipt(
    whatsapp, agent, manager, worker, graph_api
):
    conversation_id = whatsapp.receive_text()
    agent.claim_conversation(conversation_id)

    read_conversation(manager, conversation_id, worker)

    assert graph_api.read_receipts == []
