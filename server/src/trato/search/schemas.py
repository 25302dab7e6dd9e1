from enum import StrEnum

from pydantic import BaseModel, Field

from trato.activities.schemas import ConversationMessage
from trato.companies.schemas import CompanyOut
from trato.contacts.schemas import ContactOut
from trato.core.schemas import InputText, OutputSchema
from trato.leads.schemas import LeadOut


class SearchScope(StrEnum):
    ALL = "all"
    RECORDS = "records"
    MESSAGES = "messages"


class SearchQuery(BaseModel):
    q: InputText = Field(min_length=2, max_length=200)
    scope: SearchScope = Field(default=SearchScope.ALL, description="Other lists are empty.")
    limit: int = Field(default=20, ge=1, le=50, description="Maximum length of each list.")


class SearchResults(OutputSchema):
    leads: list[LeadOut] = Field(default_factory=list)
    companies: list[CompanyOut] = Field(default_factory=list)
    contacts: list[ContactOut] = Field(default_factory=list)
    messages: list[ConversationMessage] = Field(default_factory=list, description="Newest first.")
