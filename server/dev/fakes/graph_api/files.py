"""Meta's media servers. Any id is a generated sample file."""

from typing import Annotated

from fastapi import APIRouter, Header, Response

from dev.fakes.graph_api.errors import check_access_token
from dev.fakes.graph_api.state import FileRequest, GraphApiState
from dev.sample_media import get_sample_file

router = APIRouter()


@router.get("/files/{file_id:path}")
def download_file(
    graph_api: GraphApiState,
    file_id: str,
    requires_token: bool = False,
    authorization: Annotated[str, Header()] = "",
) -> Response:
    graph_api.file_requests.append(FileRequest(file_id, has_token=bool(authorization)))
    if requires_token:
        check_access_token(authorization)
    if file_id in graph_api.file_responses:
        return graph_api.file_responses[file_id]
    sample = get_sample_file(file_id)
    return Response(sample.build_content(), media_type=sample.mime)
