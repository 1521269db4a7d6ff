"""A minimal OpenID Connect provider whose claims a test chooses."""

import json
import time
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread

from joserfc import jwt
from joserfc.jwk import KeySet, RSAKey


class IdentityProvider(ThreadingHTTPServer):
    client_id = "fieldroom-tests"

    def __init__(self):
        super().__init__(("127.0.0.1", 0), ProviderRequestHandler)
        self.issuer = f"http://127.0.0.1:{self.server_port}"
        self.keys = KeySet([RSAKey.generate_key(2048)])
        # These answer with an HTML page, as a proxy in front of a provider can.
        self.html_paths = []
        self.responses = {
            "/jwks": self.keys.as_dict(private=False),
            "/.well-known/openid-configuration": {
                "issuer": self.issuer,
                "authorization_endpoint": f"{self.issuer}/authorize",
                "token_endpoint": f"{self.issuer}/token",
                "userinfo_endpoint": f"{self.issuer}/userinfo",
                "jwks_uri": f"{self.issuer}/jwks",
            },
        }
        Thread(target=self.serve_forever, daemon=True).start()

    def __exit__(self, *_):
        self.shutdown()
        self.server_close()

    def set_identity(self, nonce, claims):
        issued_at = int(time.time())
        id_claims = {
            "iss": self.issuer,
            "aud": self.client_id,
            "sub": claims["sub"],
            "nonce": nonce,
            "iat": issued_at,
            "exp": issued_at + 60,
        }
        self.responses["/userinfo"] = claims
        self.responses["/token"] = {
            "access_token": "provider-token",
            "token_type": "Bearer",
            "id_token": jwt.encode({"alg": "RS256"}, id_claims, self.keys),
        }


class ProviderRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        is_html = self.path in self.server.html_paths
        body = "<p>Maintenance</p>" if is_html else json.dumps(self.server.responses[self.path])
        self.send_response(200)
        self.send_header("Content-Type", "text/html" if is_html else "application/json")
        self.end_headers()
        self.wfile.write(body.encode())

    def do_POST(self):
        self.rfile.read(int(self.headers["Content-Length"]))
        self.do_GET()
