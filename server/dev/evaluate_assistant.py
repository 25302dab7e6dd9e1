"""Scores the built-in engine on labelled questions: `npm run evaluate:assistant`."""

import os
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import click
from pydantic import BaseModel, ValidationError

from dev.accounts import create_actor, load_account_user
from dev.seeds import seed_database
from dev.storage import create_temporary_environment, open_runtime
from trato.assistant.builtin.questions import build_lexicons, interpret_question
from trato.assistant.context import Context
from trato.assistant.queries.registry import QUERIES, QueryCall, build_query_call, run_query
from trato.assistant.queries.results import QueryDeclinedError
from trato.assistant.schemas import Language
from trato.core.runtime import Runtime

DEVELOPMENT_SET_PATH = Path(__file__).parent / "assistant_questions" / "development.jsonl"


class _LabelledLine(BaseModel):
    question: str
    query: str | None
    arguments: dict[str, Any] | None = None


@dataclass(frozen=True)
class Outcome:
    """None stands for a declined question."""

    question: str
    expected: QueryCall | None
    actual: QueryCall | None


def load_questions(path: Path) -> Iterator[tuple[str, QueryCall | None]]:
    for line_number, text in enumerate(path.read_text(encoding="utf-8-sig").splitlines(), 1):
        if not text.strip():
            continue
        try:
            line = _LabelledLine.model_validate_json(text)
            if line.query is None:
                yield line.question, None
            elif line.query in QUERIES:
                yield line.question, build_query_call(line.query, line.arguments or {})
            else:
                raise click.ClickException(f"line {line_number}: unknown query {line.query!r}")
        except ValidationError as error:
            raise click.ClickException(f"line {line_number}: {error}") from error


def evaluate_questions(
    runtime: Runtime, questions: Iterable[tuple[str, QueryCall | None]]
) -> Iterator[Outcome]:
    """Ask each question as the seeded manager. Each distinct query call runs once."""
    with runtime.sessions() as session:
        manager = create_actor(session, load_account_user(session, "manager"))
        context = Context(session, manager, Language.PORTUGUESE)
        lexicons = build_lexicons(context)
        is_answered_by_call: dict[str, bool] = {}
        for question, expected in questions:
            call = interpret_question(context, lexicons, question)
            key = _format_call(call)
            if key not in is_answered_by_call:
                is_answered_by_call[key] = call is not None and _is_answered(context, call)
            yield Outcome(question, expected, call if is_answered_by_call[key] else None)


def _is_answered(context: Context, call: QueryCall) -> bool:
    try:
        run_query(context, call)
    except QueryDeclinedError:
        return False
    return True


def _format_call(call: QueryCall | None) -> str:
    if call is None:
        return "declined"
    return f"{call.name} {call.arguments.model_dump_json(exclude_defaults=True)}"


def _format_rate(count: int, total: int) -> str:
    return f"{count}/{total} ({count / total:.1%})" if total else "0/0"


def format_report(outcomes: list[Outcome]) -> str:
    misses = [item for item in outcomes if _format_call(item.actual) != _format_call(item.expected)]
    in_scope_count = sum(item.expected is not None for item in outcomes)
    correct_count = in_scope_count - sum(item.expected is not None for item in misses)
    wrong_count = sum(item.actual is not None for item in misses)
    return "\n".join(
        [
            *(
                f"{'WRONG' if item.actual else 'DECLINED'}: {item.question}\n"
                f"  expected: {_format_call(item.expected)}\n"
                f"  actual:   {_format_call(item.actual)}"
                for item in misses
            ),
            f"In-scope accuracy: {_format_rate(correct_count, in_scope_count)}",
            f"Wrong-answer rate: {_format_rate(wrong_count, len(outcomes))}",
        ]
    )


@click.command()
@click.argument("path", type=click.Path(path_type=Path), default=DEVELOPMENT_SET_PATH)
def main(path: Path) -> None:
    """Ask the questions in the JSON Lines file PATH as the seeded organization's manager."""
    # npm records in INIT_CWD the directory from which the developer ran the command.
    absolute_path = Path(os.environ.get("INIT_CWD", ".")) / path
    if not absolute_path.is_file():
        raise click.ClickException(f"path {absolute_path} is not a file")
    questions = list(load_questions(absolute_path))
    with create_temporary_environment() as environment, open_runtime(environment) as runtime:
        seed_database(runtime)
        click.echo(format_report(list(evaluate_questions(runtime, questions))))


if __name__ == "__main__":
    main()
