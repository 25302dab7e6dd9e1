"""The operator's command line."""

import click

from trato.core.settings import Settings
from trato.migrations import migrate_database


@click.group()
def main() -> None:
    """Administer a Trato server. Settings come from environment variables."""


@main.command("migrate")
def run_migrations() -> None:
    """Upgrade the database schema to this release."""
    migrate_database(Settings().database_url)
