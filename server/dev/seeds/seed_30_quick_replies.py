from uuid import uuid4

from sqlalchemy.orm import Session

from dev.accounts import create_actor, load_account_user
from trato.quick_replies.schemas import QuickReplyCreate
from trato.quick_replies.service import add_starter_quick_replies, create_quick_reply

REPLIES = [
    (
        "medidas",
        "Pedir medidas e fotos",
        "{contact.first_name}, para montar o orçamento preciso das medidas das paredes e de "
        "algumas fotos do ambiente. Se tiver a planta, melhor ainda!",
    ),
    (
        "visita",
        "Agendar visita técnica",
        "A visita técnica é gratuita, {contact.first_name}, e leva cerca de 40 minutos. "
        "Você prefere de manhã ou à tarde?",
    ),
    (
        "pagamento",
        "Formas de pagamento",
        "Você pode pagar no *Pix com 8% de desconto* ou em até *10x sem juros* no cartão.",
    ),
    (
        "prazo",
        "Prazo de entrega",
        "Entregamos e montamos em até 35 dias úteis após a aprovação do projeto.",
    ),
    (
        "horário",
        "Horário do showroom",
        "O showroom da {organization.name} abre de segunda a sexta, das 9h às 18h, e aos "
        "sábados, das 9h às 13h.",
    ),
    (
        "empresa",
        "Proposta para empresas",
        "{contact.first_name}, preparei uma condição especial para a {company.name}, com "
        "faturamento em 30, 60 e 90 dias. Posso enviar a proposta por aqui?",
    ),
]


def add_seed_data(session: Session) -> None:
    manager = create_actor(session, load_account_user(session, "manager"))
    add_starter_quick_replies(session, manager.org_id)
    add_starter_quick_replies(session, load_account_user(session, "basic-plan").org_id)
    for shortcut, title, body in REPLIES:
        draft = QuickReplyCreate(id=uuid4(), shortcut=shortcut, title=title, body=body)
        create_quick_reply(session, manager, draft)
