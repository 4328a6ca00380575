from tests.support.api import PASSWORD, read_json
from tests.support.changes import build_creation


async def test_log_holds_no_password_token_code_address_or_content(
    server, api, anonymous_client, mailbox
):
    content = "Confidential"
    user = await api.sign_up(displayName=content, deviceName=content)
    await api.try_sign_in(user.email, f"{PASSWORD} mistyped")
    await anonymous_client.post(
        "/auth/sign-up", email=user.email, password=PASSWORD, displayName=""
    )
    await anonymous_client.post(
        "/auth/sign-up", email=user.email, password=PASSWORD, displayName=content
    )
    challenge = read_json(await user.post("/users/me/two-factor"))
    code = await mailbox.take_code(user.email)
    await user.post("/users/me/two-factor/confirm", **challenge, code=code)
    async with user.subscribe_events():
        item_id = await user.create_item(name=content, notes=content, documentNumber=content)
    await user.push_changes(build_creation(name=content, reminderDays=-1))
    await user.create_attachment(item_id, name=content)
    await user.pull_changes()
    with mailbox.pause():
        await api.try_sign_in(user.email)

    log = server.log_path.read_text()

    assert "GET /sync/pull" in log
    assert "Mail was not sent" in log
    secrets = [PASSWORD, user.token, code, user.email, content]
    assert [secret for secret in secrets if secret in log] == []
