import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic.alias_generators import to_camel

from fieldroom.core.body_limit import BodyLimitMiddleware
from fieldroom.core.domains import import_domain_modules
from fieldroom.core.logs import configure_logging
from fieldroom.core.problems import Problem, register_problem_handlers
from fieldroom.core.settings import get_settings
from fieldroom.health.router import API_VERSION
from fieldroom.metrics.middleware import RequestRecorderMiddleware
from fieldroom.realtime.hub import hub

# Above what a page of rows or a broadcast allocates, so neither triggers a collection.
GC_ALLOCATION_THRESHOLD = 20_000


@asynccontextmanager
async def run_event_relay(_app: FastAPI) -> AsyncIterator[None]:
    relay_task = asyncio.create_task(hub.relay_events())
    yield
    relay_task.cancel()


def build_api() -> FastAPI:
    """Assemble the routes. This reads no settings, so the OpenAPI file can be built anywhere."""
    api = FastAPI(
        title="Fieldroom",
        version=str(API_VERSION),
        lifespan=run_event_relay,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"default": {"model": Problem, "description": "Problem details"}},
        # The built-in documentation pages load their scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # A redirect would drop the sub-path that a reverse proxy strips.
        redirect_slashes=False,
        # Spans hold full URLs, and a URL can hold a token.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    register_problem_handlers(api)
    for module_name in ("models", "frames"):
        import_domain_modules(module_name)
    for module in import_domain_modules("router"):
        api.include_router(module.router)
    return api


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging(settings.log_level)
    app = build_api()
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Location"],
    )
    app.add_middleware(RequestRecorderMiddleware)
    # Otherwise each full collection scans every imported module while all sockets wait.
    gc.freeze()
    gc.set_threshold(GC_ALLOCATION_THRESHOLD)
    return app
