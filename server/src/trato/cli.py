"""The operator's command line."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from uuid import UUID

import click
from psycopg.errors import UndefinedColumn, UndefinedTable
from pydantic import ValidationError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError, ProgrammingError
from sqlalchemy.orm import Session

from trato.accounts.invitations import create_invitation
from trato.accounts.password_resets import build_reset_link
from trato.accounts.schemas import InvitationCreate
from trato.core.errors import ApiError
from trato.core.runtime import create_runtime, get_session_runtime
from trato.messages.restoring import fail_queued_messages
from trato.migrations import migrate_database
from trato.organizations.models import DEFAULT_TIMEZONE, Organization, PlanFeature
from trato.organizations.schemas import OrganizationCreate
from trato.organizations.service import create_organization, expire_event_cursors, set_plan_features
from trato.pipelines.service import create_default_pipeline
from trato.production.environment import load_settings_or_exit
from trato.quick_replies.service import add_starter_quick_replies
from trato.users.models import Role
from trato.users.service import find_active_user

_FEATURE_CHOICE = click.Choice(PlanFeature, case_sensitive=False)


@click.group()
@click.version_option(package_name="trato")
def main() -> None:
    """Administer a Trato server. Settings come from environment variables."""


@main.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema to this release."""
    with _report_errors():
        migrate_database(load_settings_or_exit().database_url)


@main.command("create-organization")
@click.argument("name")
@click.option("--manager-email", required=True, help="E-mail of the first manager.")
@click.option("--timezone", default=DEFAULT_TIMEZONE, show_default=True, help="IANA time zone.")
@click.option(
    "--feature",
    "features",
    type=_FEATURE_CHOICE,
    multiple=True,
    help="Plan feature; repeatable. Default: every feature.",
)
def set_up_organization(
    name: str, manager_email: str, timezone: str, features: tuple[PlanFeature, ...]
) -> None:
    """Create an organization and print its first manager's invitation link."""
    with _begin_transaction() as session:
        draft = OrganizationCreate.model_validate({"name": name, "timezone": timezone})
        organization = create_organization(
            session, draft.name, features or PlanFeature, draft.timezone.key
        )
        create_default_pipeline(session, organization.id)
        add_starter_quick_replies(session, organization.id)
        link = _invite_manager(session, organization.id, manager_email)
    click.echo(f"Organization id: {organization.id}\nInvitation link: {link}")


@main.command("list-organizations")
def print_organizations() -> None:
    """Print each organization's id, name and plan features."""
    with _begin_transaction() as session:
        for item in session.scalars(select(Organization).order_by(Organization.name)):
            click.echo(f"{item.id}\t{item.name}\t{' '.join(item.plan_features)}")


@main.command("set-features")
@click.argument("org_id", type=click.UUID)
@click.argument("features", type=_FEATURE_CHOICE, nargs=-1)
def replace_plan_features(org_id: UUID, features: tuple[PlanFeature, ...]) -> None:
    """Replace an organization's plan features. With none listed, remove them all."""
    with _begin_transaction() as session:
        set_plan_features(session, org_id, features)
    click.echo(f"Plan features: {' '.join(features) or 'none'}")


@main.command("invite-manager")
@click.argument("org_id", type=click.UUID)
@click.argument("email")
def print_invitation_link(org_id: UUID, email: str) -> None:
    """Print a new invitation link for a manager."""
    with _begin_transaction() as session:
        link = _invite_manager(session, org_id, email)
    click.echo(f"Invitation link: {link}")


@main.command("reset-password")
@click.argument("email")
def print_reset_link(email: str) -> None:
    """Print a link with which a user chooses a new password."""
    with _begin_transaction() as session:
        user = find_active_user(session, email)
        if user is None:
            raise click.ClickException(f"no active user has the e-mail {email}")
        click.echo(f"Reset link: {build_reset_link(get_session_runtime(session).settings, user)}")


@main.command("reset-sync")
def reset_sync() -> None:
    """After a restore: fail queued messages, and make every phone download its data again."""
    with _begin_transaction() as session:
        fail_queued_messages(session)
        expire_event_cursors(session)


def _invite_manager(session: Session, org_id: UUID, email: str) -> str:
    return create_invitation(session, org_id, InvitationCreate(email=email, role=Role.MANAGER))


@contextmanager
def _begin_transaction() -> Iterator[Session]:
    with (
        _report_errors(),
        closing(create_runtime(load_settings_or_exit())) as runtime,
        runtime.sessions.begin() as session,
    ):
        yield session


@contextmanager
def _report_errors() -> Iterator[None]:
    """Convert the errors that an operator can fix to a message without a traceback."""
    try:
        yield
    except ApiError as error:
        raise click.ClickException(error.detail) from error
    except ValidationError as error:
        reasons = [f"{item['loc'][0]}: {item['msg']}" for item in error.errors()]
        raise click.ClickException("; ".join(reasons)) from error
    except (OperationalError, ProgrammingError) as error:
        reason = str(error.orig).splitlines()[0]
        if isinstance(error.orig, UndefinedTable | UndefinedColumn):
            reason += "; run `trato migrate` first"
        raise click.ClickException(f"PostgreSQL at DATABASE_URL: {reason}") from error
