import secrets
from uuid import uuid4

from sqlalchemy.orm import Session

from dev.accounts import create_actor, load_account_user
from trato.core.runtime import get_session_runtime
from trato.webchat.schemas import VisitorMessageCreate
from trato.webchat.service import connect_web_chat
from trato.webchat.visitors import Visitor, send_visitor_message

LINES = [
    "Oi! Vi no site o escritório com painel ripado.",
    "Vocês fazem uma bancada de 2,20 m para duas pessoas? Atendem em Osasco?",
]


def add_seed_data(session: Session) -> None:
    manager = create_actor(session, load_account_user(session, "manager"))
    # The sample shop has the same origin as the fake Graph API.
    shop_address = get_session_runtime(session).settings.graph_api_url
    channel = connect_web_chat(session, manager, "Chat do site", [shop_address])
    visitor = Visitor(secrets.token_hex(32), channel, "seed")
    for line in LINES:
        draft = VisitorMessageCreate(id=uuid4(), body=line, name="Letícia Barros")
        send_visitor_message(session, visitor, draft)
