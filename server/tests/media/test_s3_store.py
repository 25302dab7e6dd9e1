"""The S3 client, against a minimal in-process bucket."""

import threading
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from uuid import uuid4

import pytest
from pydantic import ValidationError

from tests.support.media_files import post_file, upload_file
from trato.media.object_store import use_object_store


class FakeBucketHandler(BaseHTTPRequestHandler):
    def do_PUT(self):
        self.server.objects[self.path] = self.rfile.read(int(self.headers["Content-Length"]))
        self.send_content(b"")

    def do_GET(self):
        self.send_content(self.server.objects[self.path])

    def send_content(self, content):
        self.send_response(200)
        self.send_header("ETag", '"1"')
        self.send_header("Content-Length", str(len(content)))
        self.end_headers()
        self.wfile.write(content)


@pytest.fixture
def bucket_objects(settings, monkeypatch):
    with ThreadingHTTPServer(("127.0.0.1", 0), FakeBucketHandler) as server:
        server.objects = {}
        threading.Thread(target=server.serve_forever).start()
        monkeypatch.setenv("MEDIA_S3_ENDPOINT", f"http://127.0.0.1:{server.server_port}")
        monkeypatch.setenv("MEDIA_S3_ACCESS_KEY_ID", "access-key")
        monkeypatch.setenv("MEDIA_S3_SECRET_ACCESS_KEY", "secret-key")
        monkeypatch.setattr(settings, "media_store", f"s3://{uuid4()}")
        yield server.objects
        server.shutdown()


def test_file_is_stored_in_and_served_from_the_bucket(agent, bucket_objects):
    media = upload_file(agent, b"content")

    assert list(bucket_objects.values()) == [b"content"]
    assert agent.get(media["url"]).content == b"content"


def test_refused_write_returns_503(agent, bucket_objects, monkeypatch):
    monkeypatch.setattr(FakeBucketHandler, "do_PUT", lambda handler: handler.send_error(403))

    assert post_file(agent).status_code == 503


def test_store_requires_an_explicit_endpoint(settings, bucket_objects, monkeypatch):
    monkeypatch.delenv("MEDIA_S3_ENDPOINT")

    with pytest.raises(ValidationError, match="media_s3_endpoint"), use_object_store(settings):
        pass
