"""Builds, imports and reads spreadsheets."""

from io import BytesIO

from openpyxl import Workbook, load_workbook


def build_xlsx(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    file = BytesIO()
    workbook.save(file)
    return file.getvalue()


def load_sheet(response):
    return load_workbook(BytesIO(response.raise_for_status().content)).active


def list_contact_fields(user, *field_names):
    contacts = user.list_items("/contacts", limit=200)
    return sorted((tuple(contact[name] for name in field_names) for contact in contacts), key=str)


class ImportDriver:
    def __init__(self, console, worker):
        self._console = console
        self._worker = worker

    def upload_file(self, content):
        files = {"file": ("contatos.csv", content)}
        return self._console.submit_form("/console/contacts/import", files)

    def stage_file(self, content):
        """Return the import's page after the worker has parsed `content`."""
        path = self.upload_file(content).raise_for_status().url.path
        self._worker.run_queued_tasks()
        return self._console.get(path).raise_for_status()

    def start_import(self, content, **column_fields):
        """Return the path of the import's page."""
        path = self.stage_file(content).url.path
        self._console.submit_form(path, **column_fields).raise_for_status()
        return path

    def import_file(self, content, **column_fields):
        path = self.start_import(content, **column_fields)
        self._worker.run_queued_tasks()
        return path
