from fastapi import APIRouter

from trato.console import home, sign_in

router = APIRouter()
for module in (sign_in, home):
    router.include_router(module.router)
