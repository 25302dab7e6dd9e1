"""What a request's database work runs with."""

from functools import cached_property
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, select, union
from sqlalchemy.orm import Session

from trato.assistant.localization import Locale
from trato.assistant.schemas import Language
from trato.auth.actor import Actor
from trato.companies.models import Company
from trato.leads.models import Lead
from trato.pipelines.schemas import PipelineOut, StageOut
from trato.pipelines.service import list_pipelines
from trato.users.service import list_users


class Context:
    """One transaction of the signed-in user. It loads the organization's names on first use."""

    def __init__(self, session: Session, actor: Actor, language: Language) -> None:
        self.session = session
        self.actor = actor
        self.locale = Locale(language, ZoneInfo(actor.timezone))

    @cached_property
    def user_names(self) -> dict[UUID, str]:
        return {user.id: user.name for user in list_users(self.session, self.actor)}

    @cached_property
    def pipelines(self) -> dict[UUID, PipelineOut]:
        return {pipeline.id: pipeline for pipeline in list_pipelines(self.session, self.actor)}

    @cached_property
    def stages(self) -> dict[UUID, StageOut]:
        return {stage.id: stage for item in self.pipelines.values() for stage in item.stages}

    @cached_property
    def tags(self) -> list[str]:
        statements = [
            select(func.unnest(model.tags)).where(model.org_id == self.actor.org_id).distinct()
            for model in (Lead, Company)
        ]
        return sorted(self.session.scalars(union(*statements)))
