import pytest


@pytest.fixture
def build_attachment(settings):
    def build_attachment(attachment_type, file_id="image-1"):
        url = f"{settings.graph_api_url}/files/{file_id}"
        return {"type": attachment_type, "payload": {"url": url}}

    return build_attachment
