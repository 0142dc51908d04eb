import pytest

from roost.providers.mail import Mail


async def test_smtp_server_accepts_a_mail(providers, settings, caplog):
    if providers.mailer is None:
        pytest.skip("SMTP_HOST is not set")
    recipient = settings.test_mail_recipient or pytest.fail("TEST_MAIL_RECIPIENT is not set")

    await providers.mailer.send_mail(Mail(recipient, "Roost mail test", "Mail from Roost arrives."))

    # The mailer raises for every failure except a refused recipient, which it logs.
    assert [record.message for record in caplog.records if record.name.startswith("roost")] == []
