"""The index with which search scans an organization's recent messages."""

from sqlalchemy import Index

from trato.messages.models import Message

Index("ix_messages_recent", Message.org_id, Message.created_at, Message.sequence)
