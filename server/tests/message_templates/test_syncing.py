import pytest

from dev.accounts import create_actor
from dev.sample_templates import build_body, build_template
from trato.core.errors import ForbiddenError
from trato.message_templates.schemas import TemplateVariable
from trato.message_templates.service import set_parameter_variables


def post_status_webhook(whatsapp):
    change = {"field": "message_template_status_update", "value": {"event": "APPROVED"}}
    entry = {"id": whatsapp.channel.business_account_id, "changes": [change]}
    whatsapp.post_envelope({"object": "whatsapp_business_account", "entry": [entry]})


def map_first_parameter(runtime, user, template):
    with runtime.sessions.begin() as session:
        variables = {"body.1": TemplateVariable.COMPANY_NAME}
        set_parameter_variables(session, create_actor(session, user), template["id"], variables)


def test_approved_templates_of_every_page_are_listed(templates, graph_api):
    expected_names = [item["name"] for item in graph_api.templates if item["status"] == "APPROVED"]

    assert list(templates) == sorted(expected_names)


@pytest.mark.parametrize(
    ("name", "expected_parameters"),
    [
        (
            "pedido_a_caminho",
            [
                ("header.1", "text", "4821"),
                ("body.1", "text", "amanhã de manhã"),
                ("button.0", "url_suffix", "4821"),
            ],
        ),
        (
            "oferta_do_mes",
            [
                ("header.media", "image", None),
                ("body.1", "text", "15%"),
                ("button.0", "coupon_code", "CASA15"),
            ],
        ),
        (
            "confirmar_visita",
            [("body.nome", "text", "Ana"), ("body.data", "text", "quinta-feira, às 14h")],
        ),
    ],
)
def test_template_has_one_entry_per_parameter(templates, name, expected_parameters):
    parameters = templates[name]["parameters"]

    assert [
        (item["key"], item["kind"], item["example"]) for item in parameters
    ] == expected_parameters


@pytest.mark.parametrize(
    ("component", "expected_reason"),
    [
        ({"type": "HEADER", "format": "LOCATION"}, "location_header"),
        ({"type": "BUTTONS", "buttons": [{"type": "MPM", "text": "Ver"}]}, "unsupported_button"),
        ({"type": "CAROUSEL", "cards": []}, "unsupported_component"),
    ],
)
def test_template_that_cannot_be_filled_has_a_reason(
    whatsapp, agent, graph_api, component, expected_reason
):
    graph_api.templates = [build_template("modelo", build_body("Oi"), component)]

    post_status_webhook(whatsapp)

    assert agent.list_items("/templates")[0]["unsupported_reason"] == expected_reason


def test_paused_template_is_removed_from_the_app(templates, whatsapp, agent, graph_api):
    paused = graph_api.templates[0] = graph_api.templates[0] | {"status": "PAUSED"}

    post_status_webhook(whatsapp)

    expected_removal = {"record_type": "template", "id": templates[paused["name"]]["id"]}
    assert agent.list_event_data("record.removed") == [expected_removal]


def test_deleted_templates_are_no_longer_listed(templates, whatsapp, agent, graph_api):
    graph_api.templates = []

    post_status_webhook(whatsapp)

    assert agent.list_items("/templates") == []


def test_incomplete_listing_deletes_no_template(templates, whatsapp, agent, graph_api):
    graph_api.fails_later_template_pages = True

    post_status_webhook(whatsapp)

    assert agent.list_items("/templates") == list(templates.values())


def test_unchanged_listing_publishes_no_event(templates, whatsapp, agent):
    post_status_webhook(whatsapp)

    assert len(agent.list_event_data("template.updated")) == len(templates)


def test_mapping_survives_a_sync(runtime, tenant, templates, whatsapp, agent):
    map_first_parameter(runtime, tenant.manager, templates["retomar_atendimento"])

    post_status_webhook(whatsapp)

    assert agent.list_items("/templates")[-1]["parameters"][0]["variable"] == "company.name"


def test_agent_cannot_set_a_mapping(runtime, tenant, templates):
    with pytest.raises(ForbiddenError):
        map_first_parameter(runtime, tenant.agent, templates["retomar_atendimento"])
