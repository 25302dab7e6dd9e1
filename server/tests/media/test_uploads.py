from functools import partial
from uuid import uuid4

import pytest

from tests.support.media_files import count_objects, post_file, upload_file
from tests.support.waiting import run_concurrently
from trato.users.models import User


def test_upload_is_downloaded_unchanged(agent):
    media = upload_file(agent, b"%PDF-1.4", "orçamento.pdf", "application/pdf")

    assert (media["file_name"], media["mime"]) == ("orçamento.pdf", "application/pdf")
    assert media["size"] == 8
    assert agent.get(media["url"]).content == b"%PDF-1.4"


def test_empty_file_is_downloaded_empty(agent):
    response = agent.get(upload_file(agent, b"")["url"])

    assert (response.status_code, response.content) == (200, b"")


def test_repeated_id_keeps_the_first_file(agent):
    media = upload_file(agent, b"first")

    assert upload_file(agent, b"second", id=media["id"]) == media
    assert agent.get(media["url"]).content == b"first"


def test_concurrent_uploads_of_one_id_store_one_object(agent, settings, tenant):
    results = run_concurrently([partial(upload_file, agent, id=str(uuid4()))] * 4)

    assert results == [results[0]] * 4
    assert count_objects(settings, tenant) == 1


def test_id_of_another_users_upload_returns_409(agent, other_manager):
    response = post_file(other_manager, id=upload_file(agent)["id"])

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


def test_user_without_membership_cannot_upload(agent, runtime, tenant):
    with runtime.sessions.begin() as session:
        session.get(User, tenant.agent.id).is_active = False

    assert post_file(agent).json()["code"] == "no_membership"


def test_file_over_the_limit_returns_413(agent, monkeypatch):
    monkeypatch.setattr("trato.media.files.MAX_FILE_BYTES", 10)

    assert post_file(agent, bytes(10)).status_code == 201
    assert post_file(agent, bytes(11)).status_code == 413


def test_missing_file_is_named_in_the_error(agent):
    response = agent.post("/media", data={"id": str(uuid4())})

    assert [error["field"] for error in response.json()["errors"]] == ["file"]


def test_malformed_multipart_returns_400(agent):
    headers = {"Content-Type": "multipart/form-data; boundary=b"}

    assert agent.post("/media", headers=headers, content=b"not multipart").status_code == 400


def test_unavailable_store_returns_503(agent, settings, monkeypatch, tmp_path):
    (tmp_path / "file").touch()
    monkeypatch.setattr(settings, "media_store", str(tmp_path / "file" / "media"))

    assert post_file(agent).status_code == 503


@pytest.mark.parametrize(
    ("file_name", "expected"),
    [
        ("../../etc/nota.pdf", "nota.pdf"),
        ("C:\\Documentos\\nota.pdf", "nota.pdf"),
        ("nota\x00\r\n\u202e.pdf", "nota.pdf"),
        ("nota", "nota.pdf"),
        ("..", "arquivo.pdf"),
        ("Proposta Sr. João da Silva Pereira", "Proposta Sr. João da Silva Pereira.pdf"),
        ("Tabela 01.2027", "Tabela 01.2027.pdf"),
        ("a" * 300 + ".pdf", "a" * 146 + ".pdf"),
    ],
)
def test_file_name_is_normalized(agent, file_name, expected):
    assert upload_file(agent, mime="application/pdf", file_name=file_name)["file_name"] == expected


@pytest.mark.parametrize("mime", ["application/octet-stream", "Application/PDF; a=b", "pdf"])
def test_mime_is_normalized(agent, mime):
    assert upload_file(agent, name="NOTA.PDF", mime=mime)["mime"] == "application/pdf"
