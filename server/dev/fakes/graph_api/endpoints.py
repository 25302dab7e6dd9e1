"""The Graph API's nodes and edges that the server calls."""

import json
import time
from typing import Annotated

from fastapi import APIRouter, BackgroundTasks, Depends, Form, Request, UploadFile

from dev.fakes.graph_api import messenger, whatsapp
from dev.fakes.graph_api.errors import GraphApiError, check_access_token, check_parameter
from dev.fakes.graph_api.state import GraphApiState
from dev.sample_media import get_sample_file
from dev.webhook_payloads import Payload
from trato.core.dependencies import CurrentRuntime

# Below any requested limit, so that every sync follows cursors.
TEMPLATE_PAGE_SIZE = 3

router = APIRouter(dependencies=[Depends(check_access_token)])


@router.post("/{node_id}/messages")
def send_message(
    graph_api: GraphApiState, background_tasks: BackgroundTasks, node_id: str, body: Payload
) -> Payload:
    platform = whatsapp if "messaging_product" in body else messenger
    if platform.is_read_receipt(body):
        graph_api.read_receipts.append(body)
        return {"success": True}
    message = platform.validate_message(graph_api, node_id, body)
    fault = graph_api.take_send_fault()
    if fault.error_code is not None:
        time.sleep(fault.response_delay_seconds)
        raise GraphApiError(fault.error_code, "Injected error", fault.error_subcode)
    graph_api.sent_messages.append(message)
    if graph_api.webhook_url:
        background_tasks.add_task(platform.post_statuses, graph_api, message)
    if fault.before_response:
        fault.before_response(message)
    time.sleep(fault.response_delay_seconds)
    response: Payload = platform.build_send_response(message)
    return response


@router.post("/{phone_number_id}/media")
def upload_whatsapp_media(
    graph_api: GraphApiState, file: UploadFile, messaging_product: Annotated[str, Form()]
) -> Payload:
    check_parameter(messaging_product == "whatsapp", "messaging_product")
    return {"id": graph_api.store_upload(whatsapp.validate_upload(file), file)}


@router.post("/{page_id}/message_attachments")
def upload_messenger_attachment(
    graph_api: GraphApiState,
    filedata: UploadFile,
    message: Annotated[str, Form()],
    platform: Annotated[str, Form()] = "messenger",
) -> Payload:
    attachment_type = json.loads(message)["attachment"]["type"]
    messenger.validate_upload(platform, attachment_type, filedata)
    return {"attachment_id": graph_api.store_upload(attachment_type, filedata)}


@router.get("/{business_account_id}/message_templates")
def list_templates(graph_api: GraphApiState, request: Request, after: int = 0) -> Payload:
    end = after + TEMPLATE_PAGE_SIZE
    if after and graph_api.fails_later_template_pages:
        raise GraphApiError(2, "Service temporarily unavailable")
    paging: Payload = {"cursors": {"before": str(after), "after": str(end)}}
    if end < len(graph_api.templates):
        paging["next"] = str(request.url.include_query_params(after=end))
    return {"data": graph_api.templates[after:end], "paging": paging}


@router.get("/{node_id}")
def get_node(
    graph_api: GraphApiState, runtime: CurrentRuntime, node_id: str, fields: str = ""
) -> Payload:
    """With `fields`, the node is a profile, which can be empty. Otherwise it is WhatsApp media."""
    if fields:
        profile = graph_api.profiles.get(node_id, {})
        return {"id": node_id} | {key: profile[key] for key in fields.split(",") if key in profile}
    sample = get_sample_file(node_id)
    return {
        "id": node_id,
        "url": f"{runtime.settings.graph_api_url}/files/{node_id}?requires_token=true",
        "mime_type": sample.mime,
        "file_size": len(sample.build_content()),
    }
