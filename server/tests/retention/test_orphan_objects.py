from datetime import timedelta
from io import BytesIO
from pathlib import Path
from uuid import uuid4

import pytest

from tests.support.media_files import build_image, count_objects, upload_file
from trato.media.files import store_file


@pytest.fixture
def zero_retention(monkeypatch):
    monkeypatch.setattr("trato.media.orphans.ORPHAN_RETENTION", timedelta())


def store_image_without_row(settings, org_id):
    return store_file(settings, org_id, BytesIO(build_image()), file_name=None, mime=None)


def test_expired_orphan_is_deleted_with_its_thumbnail(settings, worker, tenant, zero_retention):
    store_image_without_row(settings, tenant.organization.id)

    worker.run_periodic_task("media.delete_orphans")

    assert count_objects(settings, tenant) == 0


def test_objects_of_an_uncommitted_upload_are_kept(settings, worker, tenant):
    store_image_without_row(settings, tenant.organization.id)

    worker.run_periodic_task("media.delete_orphans")

    assert count_objects(settings, tenant) == 2


def test_objects_with_a_row_are_kept(settings, worker, tenant, agent, zero_retention):
    upload_file(agent, build_image())

    worker.run_periodic_task("media.delete_orphans")

    assert count_objects(settings, tenant) == 2


def test_object_of_an_unknown_organization_is_kept(settings, worker, tenant, zero_retention):
    media = store_image_without_row(settings, uuid4())

    worker.run_periodic_task("media.delete_orphans")

    assert Path(settings.media_store, media.object_key).exists()
