import logging

import structlog


def configure_dev_logging() -> None:
    """Print only warnings and errors, as text and with each exception's message."""
    structlog.configure(wrapper_class=structlog.make_filtering_bound_logger(logging.WARNING))
