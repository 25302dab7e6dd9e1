import pytest

from tests.support.drafts import list_outcomes, post_draft, upload_sample
from tests.support.times import get_past_time


@pytest.fixture
def conversation_id(whatsapp):
    """A conversation whose window is closed."""
    return whatsapp.receive_text(sent_at=get_past_time(hours=25))


@pytest.fixture
def send_template(agent, conversation_id, templates):
    def send_template(name, values=None, media_id=None):
        template = templates[name]
        examples = {
            item["key"]: item["example"] for item in template["parameters"] if item["example"]
        }
        selection = {"id": template["id"], "values": examples | (values or {})}
        return post_draft(
            agent, conversation_id, body=None, template=selection, media_id=media_id
        ).json()

    return send_template


@pytest.mark.parametrize(
    ("name", "media_type"),
    [
        ("retomar_atendimento", None),
        ("confirmar_visita", None),
        ("pedido_a_caminho", None),
        ("oferta_do_mes", "image"),
        ("orcamento_pronto", "document"),
    ],
)
def test_template_is_accepted_on_a_closed_window(
    send_template, agent, conversation_id, worker, name, media_type
):
    send_template(name, media_id=media_type and upload_sample(agent, media_type))

    worker.run_queued_tasks()

    assert list_outcomes(agent, conversation_id) == ["sent"]


def test_header_and_body_have_separate_values(send_template):
    message = send_template("pedido_a_caminho", {"header.1": "77", "body.1": "hoje"})

    assert message["details"]["template"]["header"] == "Pedido 77"
    assert message["body"] == "Seu pedido saiu para entrega e chega hoje."


def test_values_are_sent_in_order_on_one_line(send_template, worker, graph_api):
    send_template("retomar_atendimento", {"body.2": "Bruno\n\tLima", "body.1": "{{2}}"})

    worker.run_queued_tasks()

    [body] = graph_api.sent_messages[0]["template"]["components"]
    assert [item["text"] for item in body["parameters"]] == ["{{2}}", "Bruno Lima"]


def test_template_does_not_open_the_window(send_template, agent, conversation_id):
    send_template("retomar_atendimento")

    assert post_draft(agent, conversation_id).json()["code"] == "window_closed"


@pytest.mark.parametrize(
    ("name", "values", "expected_code"),
    [
        ("confirmar_visita", {"body.data": " "}, "template_parameter_required"),
        ("pedido_a_caminho", {"header.1": "1" * 54}, "text_too_long"),
        ("oferta_do_mes", {}, "template_media_mismatch"),
        ("como_chegar", {}, "template_unavailable"),
    ],
)
def test_invalid_selection_is_refused(send_template, name, values, expected_code):
    assert send_template(name, values)["code"] == expected_code


def test_template_of_another_channel_is_refused(templates, instagram, agent):
    selection = {"id": templates["retomar_atendimento"]["id"]}

    response = post_draft(agent, instagram.receive_message(), body=None, template=selection)

    assert response.json()["code"] == "template_unavailable"
