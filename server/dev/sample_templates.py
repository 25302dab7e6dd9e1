"""WhatsApp templates in the format of Meta's listing."""

from typing import Any

from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.channels.models import Channel
from trato.message_templates.schemas import TemplateQuery, TemplateVariable
from trato.message_templates.service import list_templates, set_parameter_variables
from trato.message_templates.syncing import store_templates
from trato.providers.payloads import PayloadNode


def build_template(
    name: str, *components: dict[str, Any], status: str = "APPROVED", category: str = "UTILITY"
) -> dict[str, Any]:
    return {
        "name": name,
        "language": "pt_BR",
        "status": status,
        "category": category,
        "components": list(components),
    }


def build_body(text: str, *examples: str, **named_examples: str) -> dict[str, Any]:
    named = [{"param_name": name, "example": value} for name, value in named_examples.items()]
    example = {"body_text_named_params": named} if named else {"body_text": [list(examples)]}
    return {"type": "BODY", "text": text, "example": example}


SAMPLE_TEMPLATES = [
    build_template(
        "retomar_atendimento",
        build_body("Olá, {{1}}! Aqui é {{2}}. Podemos continuar nossa conversa?", "Ana", "Bruno"),
        {
            "type": "BUTTONS",
            "buttons": [
                {"type": "QUICK_REPLY", "text": "Sim, podemos"},
                {"type": "QUICK_REPLY", "text": "Agora não"},
            ],
        },
    ),
    build_template(
        "orcamento_pronto",
        {"type": "HEADER", "format": "DOCUMENT"},
        build_body(
            "Oi, {{nome}}! Seu orçamento vale até {{validade}}.", nome="Ana", validade="20/03"
        ),
    ),
    build_template(
        "confirmar_visita",
        build_body(
            "Oi, {{nome}}! Podemos confirmar a visita para {{data}}?",
            nome="Ana",
            data="quinta-feira, às 14h",
        ),
    ),
    build_template(
        "pedido_a_caminho",
        {
            "type": "HEADER",
            "format": "TEXT",
            "text": "Pedido {{1}}",
            "example": {"header_text": ["4821"]},
        },
        build_body("Seu pedido saiu para entrega e chega {{1}}.", "amanhã de manhã"),
        {
            "type": "BUTTONS",
            "buttons": [
                {
                    "type": "URL",
                    "text": "Acompanhar entrega",
                    "url": "https://example.com/pedidos/{{1}}",
                    "example": ["https://example.com/pedidos/4821"],
                }
            ],
        },
    ),
    build_template(
        "oferta_do_mes",
        {"type": "HEADER", "format": "IMAGE"},
        build_body("Só neste mês: {{1}} de desconto no seu projeto.", "15%"),
        {"type": "FOOTER", "text": "Responda SAIR para não receber ofertas."},
        {
            "type": "BUTTONS",
            "buttons": [{"type": "COPY_CODE", "text": "Copiar cupom", "example": ["CASA15"]}],
        },
        category="MARKETING",
    ),
    build_template(
        "como_chegar",
        {"type": "HEADER", "format": "LOCATION"},
        build_body("Esperamos você na nossa loja!"),
    ),
    build_template("pesquisa_de_satisfacao", build_body("Como foi a montagem?"), status="PENDING"),
    build_template("ultima_chance", build_body("Compre agora!"), status="REJECTED"),
]


def add_sample_templates(session: Session, manager: Actor, channel: Channel) -> None:
    """Store what a sync from the fake Graph API would, with the mappings of a manager."""
    store_templates(session, channel, map(PayloadNode, SAMPLE_TEMPLATES))
    templates = list_templates(session, manager, TemplateQuery(channel_id=channel.id)).items
    template_id = next(item.id for item in templates if item.name == "retomar_atendimento")
    variables = {
        "body.1": TemplateVariable.CONTACT_FIRST_NAME,
        "body.2": TemplateVariable.AGENT_NAME,
    }
    set_parameter_variables(session, manager, template_id, variables)
