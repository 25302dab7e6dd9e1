from trato.channels.models import Channel, ChannelType
from trato.contacts.models import IdentityKind
from trato.core.runtime import Runtime
from trato.providers.graph_api import GraphApiClient

IDENTITY_KINDS = {
    ChannelType.MESSENGER: IdentityKind.MESSENGER_USER_ID,
    ChannelType.INSTAGRAM: IdentityKind.INSTAGRAM_USER_ID,
}


def fetch_profile_name(runtime: Runtime, channel: Channel, customer_id: str) -> str | None:
    fields = "name,username" if channel.type == ChannelType.INSTAGRAM else "first_name,last_name"
    client = GraphApiClient(runtime, channel)
    profile = client.send_request("GET", [customer_id], params={"fields": fields})
    name_parts = (profile.get_text(key) for key in ("name", "first_name", "last_name"))
    if name := " ".join(filter(None, name_parts)):
        return name
    username = profile.get_text("username")
    return f"@{username}" if username else None
