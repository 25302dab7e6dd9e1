"""A believable day of a small business. Modules run in name order, and export `add_seed_data`."""

from sqlalchemy import select

from dev.modules import import_submodules
from trato.core.runtime import Runtime
from trato.organizations.models import Organization


def seed_database(runtime: Runtime) -> None:
    """Add the seed data, unless the database already has an organization."""
    with runtime.sessions.begin() as session:
        if session.scalar(select(Organization.id).limit(1)) is None:
            for module in import_submodules(__name__):
                module.add_seed_data(session)
