"""A fake of Meta's Graph API, with a page for writing as a customer."""

from fastapi import APIRouter

from dev.fakes.graph_api import customer, whatsapp

router = APIRouter()
router.include_router(customer.router)
router.include_router(whatsapp.router, prefix="/graph")
