"""The spreadsheets of an organization's contacts and cards."""

from datetime import datetime
from decimal import Decimal
from typing import IO

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from trato.auth.actor import Actor
from trato.cards.models import Card
from trato.companies.models import Company
from trato.contact_imports.cells import format_tags
from trato.contacts.models import Contact
from trato.exports.workbooks import write_workbook
from trato.leads.models import Lead
from trato.pipelines.models import Pipeline, Stage, StageKind
from trato.users.models import User

_FETCH_SIZE = 2000
_CONTACT_COLUMNS = [
    ("Nome", 32),
    ("Telefone", 18),
    ("E-mail", 32),
    ("Empresa", 28),
    ("Etiquetas", 28),
    ("Criado em", 18),
]
_CARD_COLUMNS = [
    ("Cartão", 32),
    ("Valor", 18),
    ("Situação", 16),
    ("Funil", 20),
    ("Etapa", 20),
    ("Responsável", 24),
    ("Contato", 32),
    ("Telefone", 18),
    ("E-mail", 32),
    ("Empresa", 28),
    ("Motivo da perda", 28),
    ("Na etapa desde", 18),
    ("Criado em", 18),
]
_STAGE_KIND_LABELS = {
    StageKind.OPEN: "Em andamento",
    StageKind.WON: "Venda ganha",
    StageKind.LOST: "Venda perdida",
}


def write_contacts(session: Session, actor: Actor, file: IO[bytes]) -> None:
    records = session.execute(
        select(
            Contact.name,
            Contact.phone,
            Contact.email,
            Company.name,
            Contact.tags,
            _convert_to_local_time(actor, Contact.created_at),
        )
        .outerjoin_from(Contact, Company, Company.id == Contact.company_id)
        .where(Contact.org_id == actor.org_id)
        .order_by(Contact.name, Contact.id)
        .execution_options(yield_per=_FETCH_SIZE)
    )
    rows = ([*texts, format_tags(tags), created_at] for *texts, tags, created_at in records)
    write_workbook(file, "Contatos", _CONTACT_COLUMNS, rows)


def write_cards(session: Session, actor: Actor, file: IO[bytes]) -> None:
    records = session.execute(
        select(
            func.coalesce(Lead.name, Company.name),
            Card.value_cents,
            Stage.kind,
            Pipeline.name,
            Stage.name,
            User.name,
            Contact.name,
            func.coalesce(Contact.phone, Company.phone),
            func.coalesce(Contact.email, Company.email),
            Company.name,
            Card.lost_reason,
            _convert_to_local_time(actor, Card.stage_entered_at),
            _convert_to_local_time(actor, Card.created_at),
        )
        .join_from(Card, Stage, Stage.id == Card.stage_id)
        .join(Pipeline, Pipeline.id == Card.pipeline_id)
        .join(User, User.id == Card.owner_id)
        .outerjoin(Lead, Lead.id == Card.lead_id)
        .outerjoin(Contact, Contact.id == Lead.contact_id)
        .outerjoin(Company, Company.id == func.coalesce(Card.company_id, Lead.company_id))
        .where(Card.org_id == actor.org_id)
        .order_by(Pipeline.created_at, Stage.position, Card.stage_entered_at)
        .execution_options(yield_per=_FETCH_SIZE)
    )
    rows = (
        [name, Decimal(value_cents) / 100, _STAGE_KIND_LABELS[stage_kind], *other_values]
        for name, value_cents, stage_kind, *other_values in records
    )
    write_workbook(file, "Cartões", _CARD_COLUMNS, rows)


def _convert_to_local_time(
    actor: Actor, column: SQLColumnExpression[datetime]
) -> ColumnElement[datetime]:
    return func.timezone(actor.timezone, column, type_=DateTime())
