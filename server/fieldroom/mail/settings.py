from functools import cache

from pydantic import SecretStr

from fieldroom.core.settings import EnvironmentSettings


class MailSettings(EnvironmentSettings):
    # No mail is sent without it.
    smtp_host: str | None = None
    smtp_port: int = 587
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_sender: str = "Fieldroom <fieldroom@localhost>"


@cache
def get_mail_settings() -> MailSettings:
    return MailSettings()
