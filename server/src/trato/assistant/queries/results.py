from dataclasses import dataclass, field

from trato.assistant.localization import format_list
from trato.assistant.schemas import Citation, CitationType
from trato.subjects.models import NamedSubjectRecord


class QueryDeclinedError(Exception):
    """The query has no answer for this user or these arguments. The message is for the user."""


@dataclass(frozen=True)
class ResultLine:
    text: str
    # Required when `text` describes a record, so that an erasure finds the stored answer.
    citation: Citation | None = None


@dataclass(frozen=True)
class QueryResult:
    heading: ResultLine
    lines: list[ResultLine] = field(default_factory=list)

    def format_text(self) -> str:
        return format_list(self.heading.text, [line.text for line in self.lines])

    def list_citations(self) -> list[Citation]:
        citations = [line.citation for line in [self.heading, *self.lines] if line.citation]
        return list({citation.id: citation for citation in citations}.values())


def cite_subject(record: NamedSubjectRecord) -> Citation:
    record_type = CitationType(record.subject_type)
    return Citation(record_type=record_type, id=record.subject_id, label=record.subject_name)
