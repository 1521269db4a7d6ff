from alembic.config import Config


def build_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "fieldroom:migrations")
    return config
