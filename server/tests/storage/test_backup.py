"""Runs the backup and restore commands as docs/deployment.md has them."""

import os
import re
import subprocess
import sys
from pathlib import Path

from fastapi.testclient import TestClient

from dev.processes import SERVER_DIRECTORY
from dev.production_stack import build_production_variables
from tests.support.api_clients import ApiClient
from tests.support.database import dump_rows
from trato.app import create_app


def read_documented_scripts():
    page = (SERVER_DIRECTORY.parent / "docs/deployment.md").read_text()
    section = page.partition("## Backup and restore")[2].partition("\n## ")[0]
    return re.findall(r"```sh\n(.*?)```", section, re.DOTALL)


def run_script(script, environment, working_directory):
    # `poetry -C server install` writes a shebang that is relative to the server's directory.
    trato_function = f'trato() {{ "{sys.executable}" "{sys.prefix}/bin/trato" "$@"; }}'
    command = ["sh", "-e", "-c", f"{trato_function}\n{script}"]
    variables = os.environ | build_production_variables(environment)
    subprocess.run(command, cwd=working_directory, env=variables, check=True)


def read_media_files(environment):
    directory = Path(environment.media_store)
    return {path.relative_to(directory): path.read_bytes() for path in directory.glob("*/*")}


def test_documented_backup_restores_whole(
    runtime, environment, empty_environment, target_engine, records, tmp_path
):
    backup_script, restore_script = read_documented_scripts()

    run_script(backup_script, environment, tmp_path)
    run_script(restore_script, empty_environment, tmp_path)

    changed_rows = dump_rows(runtime.engine) ^ dump_rows(target_engine)
    # `trato reset-sync` advances the counters.
    assert {table_name for table_name, _ in changed_rows} == {"event_counters"}
    assert read_media_files(empty_environment) == read_media_files(environment)
    with TestClient(create_app(empty_environment.build_settings())) as restored_client:
        user = ApiClient(restored_client, records.user)
        assert user.get(f"/media/{records.ids['media_id']}").is_success
        *_, last_message = user.list_messages(records.ids["conversation_id"])
        assert user.send_text(records.ids["conversation_id"])["sequence"] > last_message["sequence"]
