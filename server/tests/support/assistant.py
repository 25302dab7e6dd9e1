from uuid import uuid4


def post_question(user, text, **fields):
    return user.post("/assistant/chat", json={"id": str(uuid4()), "text": text, **fields})


def ask_question(user, text, **fields):
    return post_question(user, text, **fields).raise_for_status().json()


def list_answer_lines(user, text, **fields):
    return ask_question(user, text, **fields)["text"].replace("\u00a0", " ").splitlines()


def list_cited_labels(user, text):
    return [citation["label"] for citation in ask_question(user, text)["citations"]]


def post_conversation_request(user, operation, conversation_id, **fields):
    body = {"conversation_id": str(conversation_id), **fields}
    return user.post(f"/assistant/{operation}", json=body)


def get_summary(user, conversation_id, **fields):
    response = post_conversation_request(user, "summarize", conversation_id, **fields)
    return response.raise_for_status().json()


def get_draft(user, conversation_id):
    response = post_conversation_request(user, "suggest", conversation_id)
    return response.raise_for_status().json()["text"]


def add_internal_note(user, conversation_id, body):
    return user.create_record(f"/conversations/{conversation_id}/messages", body=body, is_note=True)
