"""A fake of Meta's Graph API, with a page for writing as a customer."""

from fastapi import APIRouter

from dev.fakes.graph_api import customer, endpoints, files

router = APIRouter()
router.include_router(customer.router)
router.include_router(files.router, prefix="/graph")
router.include_router(endpoints.router, prefix="/graph")
