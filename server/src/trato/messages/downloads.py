"""Downloads the media of inbound messages. Each download has its own attempts and backoff."""

from dataclasses import dataclass
from datetime import timedelta
from tempfile import TemporaryFile
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from trato.channels.models import Channel
from trato.conversations.models import Conversation
from trato.conversations.service import lock_conversation
from trato.core.clock import get_current_time
from trato.core.records import acquire_advisory_lock
from trato.core.runtime import Runtime
from trato.core.task_queue import enqueue_task
from trato.media.deletion import release_media
from trato.media.files import store_file
from trato.media.models import Media
from trato.messages.events import publish_message
from trato.messages.models import MediaDownload, MediaStatus, Message
from trato.providers.interface import RemoteMedia
from trato.providers.media_fetching import (
    DOWNLOAD_TIMEOUT_SECONDS,
    ForbiddenMediaOriginError,
    MediaTooLargeError,
    fetch_media,
)
from trato.providers.registry import get_provider

DOWNLOAD_TASK = "messages.download_media"
MAX_DOWNLOAD_ATTEMPTS = 6
# Per organization, so that a burst of photos leaves workers free for webhooks and sends.
MAX_CONCURRENT_DOWNLOADS = 2

_LEASE = timedelta(seconds=DOWNLOAD_TIMEOUT_SECONDS + 60)

logger = structlog.get_logger()


@dataclass(frozen=True)
class _Claim:
    download: MediaDownload
    channel: Channel


def schedule_download(session: Session, message: Message, media: RemoteMedia) -> None:
    download = MediaDownload(
        org_id=message.org_id,
        message_id=message.id,
        reference=media.reference,
        mime=media.mime,
        file_name=media.file_name,
    )
    session.add(download)
    _schedule_attempt(session, download)


def restart_download(session: Session, message: Message) -> None:
    """Download again the failed media of `message`, whose conversation is locked."""
    is_own = MediaDownload.message_id == message.id
    download = session.scalars(select(MediaDownload).where(is_own)).one()
    download.attempt_count = 0
    _schedule_attempt(session, download)
    _set_media_status(session, message, MediaStatus.PENDING)


def enqueue_pending_downloads(runtime: Runtime) -> None:
    """Recover downloads whose task or worker was lost."""
    is_due = MediaDownload.next_attempt_at <= get_current_time()
    with runtime.sessions.begin() as session:
        for org_id in session.scalars(select(MediaDownload.org_id).where(is_due).distinct()):
            enqueue_task(session, DOWNLOAD_TASK, org_id)


def download_next_media(runtime: Runtime, org_id: UUID) -> None:
    """Make one attempt at the organization's oldest due download, then enqueue the next task."""
    claim = _claim_download(runtime, org_id)
    if claim is None:
        return
    result: Media | Exception
    try:
        result = _fetch_and_store(runtime, claim)
    except Exception as error:
        message_id = str(claim.download.message_id)
        logger.warning("media_download_failed", message_id=message_id, reason=repr(error))
        result = error
    with runtime.sessions.begin() as session:
        if isinstance(result, Media):
            _record_success(session, claim.download.id, result)
        else:
            _record_failure(session, claim.download.id, result)
        enqueue_task(session, DOWNLOAD_TASK, org_id)


def _claim_download(runtime: Runtime, org_id: UUID) -> _Claim | None:
    in_organization = MediaDownload.org_id == org_id
    with runtime.sessions.begin() as session:
        acquire_advisory_lock(session, f"downloads:{org_id}")
        now = get_current_time()
        is_running = MediaDownload.is_leased & (MediaDownload.next_attempt_at > now)
        running_count = session.scalars(
            select(func.count()).where(in_organization, is_running)
        ).one()
        if running_count >= MAX_CONCURRENT_DOWNLOADS:
            return None
        row = session.execute(
            select(MediaDownload, Channel)
            .join(Message, Message.id == MediaDownload.message_id)
            .join(Conversation, Conversation.id == Message.conversation_id)
            .join(Channel, Channel.id == Conversation.channel_id)
            .where(in_organization, MediaDownload.next_attempt_at <= now)
            .order_by(MediaDownload.next_attempt_at)
            .limit(1)
            .with_for_update(of=MediaDownload, skip_locked=True)
        ).first()
        if row is None:
            return None
        download, channel = row
        download.is_leased, download.next_attempt_at = True, now + _LEASE
        download.attempt_count += 1
        return _Claim(download, channel)


def _fetch_and_store(runtime: Runtime, claim: _Claim) -> Media:
    download, channel = claim.download, claim.channel
    location = get_provider(channel.type).locate_media(runtime, channel, download.reference)
    with TemporaryFile() as file:
        content_type = fetch_media(runtime, location, file)
        file.seek(0)
        mime = download.mime or content_type
        return store_file(
            runtime.settings, download.org_id, file, file_name=download.file_name, mime=mime
        )


def _record_success(session: Session, download_id: UUID, media: Media) -> None:
    session.add(media)
    session.flush()
    download = _lock_download(session, download_id)
    if download is None:
        release_media(session, media.id)
        return
    message = session.get_one(Message, download.message_id)
    session.delete(download)
    message.media_id = media.id
    _set_media_status(session, message, MediaStatus.READY)


def _record_failure(session: Session, download_id: UUID, error: Exception) -> None:
    download = _lock_download(session, download_id)
    if download is None:
        return
    download.is_leased, download.next_attempt_at = False, None
    is_permanent = isinstance(error, ForbiddenMediaOriginError | MediaTooLargeError)
    if is_permanent or download.attempt_count >= MAX_DOWNLOAD_ATTEMPTS:
        is_too_large = isinstance(error, MediaTooLargeError)
        status = MediaStatus.TOO_LARGE if is_too_large else MediaStatus.FAILED
        _set_media_status(session, session.get_one(Message, download.message_id), status)
    else:
        _schedule_attempt(session, download, delay_seconds=4**download.attempt_count)


def _lock_download(session: Session, download_id: UUID) -> MediaDownload | None:
    """Lock the download's conversation. Return None if its message was deleted meanwhile."""
    conversation_id = session.scalar(
        select(Message.conversation_id)
        .join(MediaDownload, MediaDownload.message_id == Message.id)
        .where(MediaDownload.id == download_id)
    )
    if conversation_id is None:
        return None
    lock_conversation(session, conversation_id)
    return session.get(MediaDownload, download_id)


def _schedule_attempt(session: Session, download: MediaDownload, delay_seconds: int = 0) -> None:
    download.next_attempt_at = get_current_time() + timedelta(seconds=delay_seconds)
    enqueue_task(session, DOWNLOAD_TASK, download.org_id, delay_seconds=delay_seconds or None)


def _set_media_status(session: Session, message: Message, status: MediaStatus) -> None:
    message.media_status = status
    publish_message(session, message, "message.updated")
