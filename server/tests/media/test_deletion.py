from datetime import timedelta

from tests.support.media_files import build_image, count_objects, upload_file


def test_unreferenced_upload_is_kept_during_the_retention_period(agent, worker):
    media = upload_file(agent)

    worker.run_periodic_task("media.delete_expired")

    assert agent.get(media["url"]).status_code == 200


def test_expired_upload_is_deleted_with_its_thumbnail(agent, worker, settings, tenant, monkeypatch):
    monkeypatch.setattr("trato.media.deletion.UNREFERENCED_RETENTION", timedelta())
    media = upload_file(agent, build_image())
    assert count_objects(settings, tenant) == 2

    worker.run_periodic_task("media.delete_expired")

    assert agent.get(media["url"]).status_code == 404
    assert count_objects(settings, tenant) == 0


def test_attachment_outlives_the_retention_period(agent, worker, whatsapp, monkeypatch):
    monkeypatch.setattr("trato.media.deletion.UNREFERENCED_RETENTION", timedelta())
    media = upload_file(agent)
    agent.create_record(f"/conversations/{whatsapp.receive_text()}/messages", media_id=media["id"])

    worker.run_periodic_task("media.delete_expired")

    assert agent.get(media["url"]).content == b"0123456789"
