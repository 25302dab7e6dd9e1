"""Development settings. Environment variables override each default."""

from pathlib import Path

from pydantic import SecretStr
from pydantic_settings import BaseSettings

from trato.channels.credentials import ChannelCredentials
from trato.core.settings import APP_REDIRECT_URI, Settings

DEV_CREDENTIALS = ChannelCredentials(access_token="dev-access-token", app_secret="dev-app-secret")


class DevEnvironment(BaseSettings):
    database_url: str = "postgresql://localhost/trato_dev"
    redis_url: str = "redis://localhost"
    redis_namespace: str = "trato-dev"
    media_store: str = str(Path(__file__).parent / ".media")
    # 0.0.0.0 lets a phone on the same network reach the API.
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    fakes_port: int = 8001
    preview_port: int = 8082

    @property
    def api_url(self) -> str:
        return f"http://localhost:{self.api_port}"

    @property
    def fakes_url(self) -> str:
        return f"http://localhost:{self.fakes_port}"

    @property
    def preview_url(self) -> str:
        return f"http://localhost:{self.preview_port}"

    def build_settings(self) -> Settings:
        return Settings(
            secret_key=SecretStr("development-only-secret-key-0123456789"),
            public_url=self.api_url,
            database_url=self.database_url,
            redis_url=self.redis_url,
            redis_namespace=self.redis_namespace,
            graph_api_url=f"{self.fakes_url}/graph",
            media_store=self.media_store,
            provider_media_origins=[self.fakes_url],
            push_gateway_url=f"{self.fakes_url}/push-gateway",
            oauth_redirect_uris=[APP_REDIRECT_URI, f"{self.preview_url}/oauth"],
            cors_origins=[self.preview_url],
            # Benchmarks and load tests send all their requests as a few users.
            max_requests_per_minute=1_000_000,
        )

    def export_variables(self) -> dict[str, str]:
        """Return the environment variables that give a child process the same values."""
        return {name.upper(): str(value) for name, value in self.model_dump().items()}
