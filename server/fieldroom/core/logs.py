import logging

import structlog

# These libraries log full URLs at INFO, and a URL can hold a token.
URL_LOGGER_NAMES = ("httpx2", "uvicorn.error", "uvicorn.access")


def configure_logging(level: str) -> None:
    """Write the server's and its libraries' records to stderr, one JSON object per line."""
    shared_processors: list[structlog.typing.Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
        wrapper_class=structlog.make_filtering_bound_logger(level),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(default=str),
            foreign_pre_chain=shared_processors,
        )
    )
    logging.basicConfig(handlers=[handler], level=level, force=True)
    for name in URL_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
