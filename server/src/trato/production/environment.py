import sys

from pydantic import ValidationError
from pydantic_settings import SettingsError

from trato.core.settings import Settings
from trato.media.object_store import S3Settings

# Uvicorn's code for a failed startup: with any other, its supervisor restarts the process forever.
INVALID_SETTINGS_EXIT_CODE = 3


def load_settings_or_exit() -> Settings:
    """Read the environment; on failure name each bad variable, never its value, and exit."""
    try:
        settings = Settings()
        if settings.media_store.startswith("s3://"):
            S3Settings()
        return settings
    except ValidationError as error:
        reasons = [
            f"{str(item['loc'][0]).upper()}: {item['msg'].removeprefix('Value error, ')}"
            for item in error.errors()
        ]
    except SettingsError as error:
        reasons = [f'{error}: a list must be JSON, such as ["a", "b"]']
    print("Invalid environment variables:", *reasons, sep="\n  ", file=sys.stderr)
    sys.exit(INVALID_SETTINGS_EXIT_CODE)
