import os

from alembic import context

from trato.core.database import create_database_engine
from trato.core.domains import import_domain_modules
from trato.core.orm import Base

import_domain_modules("models")

engine = create_database_engine(
    context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
)
with engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
