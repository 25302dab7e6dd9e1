"""PostgreSQL connections."""

from sqlalchemy import Engine, create_engine, make_url


def create_database_engine(database_url: str, pool_size: int = 1) -> Engine:
    return create_engine(
        make_url(database_url).set(drivername="postgresql+psycopg"),
        pool_size=pool_size,
        max_overflow=pool_size,
        pool_pre_ping=True,
        # Parameters hold message text and credentials, and exceptions are logged.
        hide_parameters=True,
        connect_args={
            # With prepared statements PostgreSQL picks generic plans that skip partial indexes.
            "prepare_threshold": None,
            "connect_timeout": 5,
            "options": "-c timezone=UTC -c jit=off",
        },
    )
