from trato.channels.models import Channel
from trato.core.runtime import Runtime
from trato.providers.graph_api import GraphApiClient
from trato.providers.interface import MediaLocation, ProviderRequestError


def locate_media(runtime: Runtime, channel: Channel, reference: str) -> MediaLocation:
    """A media URL expires in 5 minutes, so each download attempt requests its own."""
    client = GraphApiClient(runtime, channel)
    media = client.send_request("GET", [reference])
    url = media.get_text("url")
    if url is None:
        raise ProviderRequestError(f"media {reference} has no url")
    return MediaLocation(url, client.headers, media.get_integer("file_size"))
