"""Drives the API over HTTP, as a phone does."""

import ipaddress
import json
import secrets
from contextlib import asynccontextmanager
from urllib.parse import quote

from websockets.asyncio.client import connect

from foredue.api_version import API_VERSION, API_VERSION_HEADER
from foredue.schemas import normalize_email
from foredue.sync.schemas import PullResponse
from tests.support.changes import build_change, build_creation, build_share, generate_id

PASSWORD = "correct horse battery"
PDF = b"%PDF-1.7\n1 0 obj\n<<>>\nendobj\n%%EOF\n"


def generate_email():
    return f"user-{secrets.token_hex(6)}@example.com"


def generate_client_address():
    """uvicorn trusts X-Forwarded-For from loopback, so each client gets its own rate limits."""
    return str(ipaddress.IPv4Address(f"10.{secrets.randbelow(256)}.0.0") + secrets.randbelow(2**16))


def read_json(response):
    assert response.status_code == 200, response.text
    return response.json()


def read_error(response):
    return response.status_code, response.json()["code"]


class Client:
    """One phone. `Api.sign_up` returns one that is signed in."""

    def __init__(self, api, session=None):
        self.api = api
        self.address = generate_client_address()
        self.token = session["token"] if session else None
        self.id = session["user"]["id"] if session else None
        self.email = session["user"]["email"] if session else None
        self.group_id = None
        self.sign_up_code = None

    async def request(self, method, path, *, headers=None, **options):
        all_headers = {"X-Forwarded-For": self.address, API_VERSION_HEADER: API_VERSION}
        all_headers |= headers or {}
        if self.token:
            all_headers["Authorization"] = f"Bearer {self.token}"
        return await self.api.http.request(
            method, self.api.url + path, headers=all_headers, **options
        )

    async def get(self, path, **options):
        return await self.request("GET", path, **options)

    async def post(self, path, **body):
        return await self.request("POST", path, json=body)

    async def patch(self, path, **body):
        return await self.request("PATCH", path, json=body)

    async def delete(self, path):
        return await self.request("DELETE", path)

    async def push_changes(self, *changes):
        """Return each change's rejection code, or "applied"."""
        results = read_json(await self.post("/sync/push", changes=changes))["results"]
        assert [result["id"] for result in results] == [change["id"] for change in changes]
        return [result["code"] or result["status"] for result in results]

    async def get_rejection(self, change):
        """Return the message with which the server rejects `change`."""
        return read_json(await self.post("/sync/push", changes=[change]))["results"][0]["message"]

    async def pull_changes(self, since=None):
        """Return the page with its default values filled in."""
        page = read_json(await self.get("/sync/pull", params={"since": since} if since else {}))
        # PostgreSQL builds this JSON, so every pull in the suite is checked against its schema.
        parsed = PullResponse.model_validate(page)
        assert parsed.model_dump(mode="json", by_alias=True, exclude_unset=True) == page
        return parsed.model_dump(mode="json", by_alias=True)

    async def get_cursor(self):
        return (await self.pull_changes())["cursor"]

    async def list_item_ids(self, since=None):
        return [item["id"] for item in (await self.pull_changes(since))["items"]]

    async def get_item(self, item_id):
        items = (await self.pull_changes())["items"]
        return next((item for item in items if item["id"] == item_id), None)

    async def create_item(self, **fields):
        creation = build_creation(**fields)
        assert await self.push_changes(creation) == ["applied"]
        return creation["itemId"]

    async def create_family_item(self, **fields):
        item_id = await self.create_item(**fields)
        assert await self.push_changes(build_share(item_id, self.group_id)) == ["applied"]
        return item_id

    async def update_item(self, item_id, **fields):
        (result,) = await self.push_changes(build_change(item_id, **fields))
        return result

    async def upload_file(self, item_id, *, key=None, content=PDF, name="Scan", page_count=1):
        return await self.request(
            "PUT",
            f"/attachments/{key or generate_id()}",
            params={"itemId": item_id, **({"pageCount": page_count} if page_count else {})},
            headers={"X-Attachment-Name": quote(name)},
            files={"file": ("scan.pdf", content, "application/pdf")},
        )

    async def create_attachment(self, item_id, **options):
        return read_json(await self.upload_file(item_id, **options))["key"]

    async def confirm_code(self, path):
        """Request a code at `path` and enter it at `path`/confirm."""
        challenge = read_json(await self.post(path))
        code = await self.api.mailbox.take_code(self.email)
        return read_json(await self.post(f"{path}/confirm", **challenge, code=code))

    async def verify_email(self):
        path = "/users/me/email-verification"
        challenge = read_json(await self.post(path))
        return read_json(await self.post(f"{path}/confirm", **challenge, code=self.sign_up_code))

    async def get_family(self):
        return read_json(await self.get("/family"))

    async def create_invite(self, email):
        group = read_json(await self.post("/family/invites", email=email))["group"]
        self.group_id = group["id"]
        return next(invite["id"] for invite in group["invites"] if invite["email"] == email)

    async def add_member(self, member=None):
        member = member or await self.api.sign_up_verified()
        invite_id = await self.create_invite(member.email)
        read_json(await member.post(f"/family/invites/{invite_id}/accept"))
        member.group_id = self.group_id
        return member

    async def offer_handover(self, recipient, *item_ids, includes_group=False):
        """Return the ids of the user's open offers."""
        body = {"recipientId": recipient.id, "itemIds": item_ids, "includesGroup": includes_group}
        family = read_json(await self.post("/family/handovers", **body))
        return [handover["id"] for handover in family["handovers"]]

    @asynccontextmanager
    async def connect_events(self):
        """Yield a WebSocket that has sent its token."""
        url = self.api.url.replace("http", "ws") + "/sync/events"
        async with connect(url, proxy=None, open_timeout=60) as websocket:
            await websocket.send(json.dumps({"token": self.token}))
            yield websocket

    @asynccontextmanager
    async def subscribe_events(self):
        async with self.connect_events() as websocket:
            assert json.loads(await websocket.recv()) == {"type": "ready"}
            yield websocket


class Api:
    def __init__(self, url, http, mailbox):
        self.url = url
        self.http = http
        self.mailbox = mailbox

    def create_anonymous_client(self):
        return Client(self)

    async def sign_up(self, **fields):
        body = {"email": generate_email(), "password": PASSWORD, "displayName": "Alex", **fields}
        response = await self.create_anonymous_client().post("/auth/sign-up", **body)
        client = Client(self, read_json(response))
        if self.mailbox:
            client.sign_up_code = await self.mailbox.take_code(normalize_email(client.email))
        return client

    async def sign_up_verified(self, **fields):
        client = await self.sign_up(**fields)
        await client.verify_email()
        return client

    async def try_sign_in(self, email, password=PASSWORD, **fields):
        anonymous_client = self.create_anonymous_client()
        return await anonymous_client.post(
            "/auth/sign-in", email=email, password=password, **fields
        )

    async def sign_in(self, email, password=PASSWORD, **fields):
        return Client(self, read_json(await self.try_sign_in(email, password, **fields)))

    async def reset_password(self, email, password=PASSWORD):
        client = self.create_anonymous_client()
        challenge = read_json(await client.post("/auth/password-reset", email=email))
        body = {**challenge, "code": await self.mailbox.take_code(email), "newPassword": password}
        return Client(self, read_json(await client.post("/auth/password-reset/confirm", **body)))
