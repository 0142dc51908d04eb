"""The application for tests that run the server as a separate process."""

from dev.app import create_dev_app, create_fake_providers
from dev.settings import DevSettings

settings = DevSettings(_env_file=None)
app = create_dev_app(settings, create_fake_providers(settings))
