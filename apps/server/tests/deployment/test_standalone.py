import os

from dev.sandbox import get_free_port, run_module, wait_for_port
from tests.deployment.clients import RemoteClass, connect_socket


def test_standalone_server_serves_api_and_socket():
    port = get_free_port()
    url = f"http://127.0.0.1:{port}"
    environment = os.environ | {"API_HOST": "127.0.0.1", "API_PORT": str(port)}
    with run_module(["dev.standalone"], environment) as process:
        wait_for_port(port, process)
        remote_class = RemoteClass(url)
        parent = remote_class.add_member("parent")
        parent.request("PATCH", "/me/notification-preferences", {"group": "dues", "mail": True})

        with connect_socket(url, remote_class.treasurer) as receive_event:
            remote_class.create_due()

            assert receive_event() == ("due:changed", {"classId": remote_class.id})
