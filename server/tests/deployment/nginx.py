"""Runs deploy/nginx.conf on loopback, with a self-signed certificate and a 1 MB body limit."""

from tests.deployment.installation import REPOSITORY, run_command
from tests.support.services import Service

MAIN_CONFIGURATION = """
daemon off;
pid nginx.pid;
events {}
http {
    access_log off;
    client_body_temp_path body;
    fastcgi_temp_path fastcgi;
    proxy_temp_path proxy;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    include fieldroom.conf;
}
"""


def create_certificate(directory):
    run_command(
        *["openssl", "req", "-x509", "-newkey", "rsa:2048", "-nodes", "-subj", "/CN=127.0.0.1"],
        *["-addext", "subjectAltName=IP:127.0.0.1"],
        *["-keyout", directory / "privkey.pem", "-out", directory / "fullchain.pem"],
    )
    return directory / "fullchain.pem"


def create_nginx(directory, listen_address, api_address):
    replacements = {
        "listen 443": f"listen {listen_address}",
        "127.0.0.1:8000": api_address,
        "/etc/ssl/fieldroom": str(directory),
        "/var/log/nginx": str(directory),
        "client_max_body_size 17m": "client_max_body_size 1m",
    }
    configuration = (REPOSITORY / "deploy/nginx.conf").read_text()
    for original, replacement in replacements.items():
        assert original in configuration, f"deploy/nginx.conf lacks {original!r}"
        configuration = configuration.replace(original, replacement)
    (directory / "fieldroom.conf").write_text(configuration)
    (directory / "nginx.conf").write_text(MAIN_CONFIGURATION)
    return Service("nginx", "-p", directory, "-c", "nginx.conf", "-e", "stderr")
