from trato.accounts.tests.factories import UserFactory
from trato.notifications.tests.factories import create_notification


def get_summary(client):
    return client.get("/me/notifications/summary").json()


def test_inbox_row_names_the_screen_to_open(create_client):
    user = UserFactory()
    create_notification(user)

    (row,) = create_client(user).get("/me/notifications").json()["results"]

    assert (row["target_screen"], row["target_params"]) == ("BidsInbox", {"listingId": "listing-1"})


def test_inbox_holds_no_other_users_notification(create_client):
    create_notification(UserFactory())

    assert create_client(UserFactory()).get("/me/notifications").json()["results"] == []


def test_notification_is_written_in_the_users_language(db):
    assert create_notification(UserFactory(language="en")).title == "Bid of $ 1"


def test_reading_one_notification_lowers_the_unread_count(create_client):
    user = UserFactory()
    notification, _ = create_notification(user), create_notification(user)
    client = create_client(user)

    client.post(f"/me/notifications/{notification.id}/read")

    assert get_summary(client)["unread_count"] == 1


def test_reading_all_notifications_clears_the_unread_count(create_client):
    user = UserFactory()
    create_notification(user)
    client = create_client(user)

    client.post("/me/notifications/read-all")

    assert get_summary(client)["unread_count"] == 0


def test_another_users_notification_is_not_found(create_client):
    notification = create_notification(UserFactory())

    response = create_client(UserFactory()).post(f"/me/notifications/{notification.id}/read")

    assert response.status_code == 404


def test_muted_category_is_counted_but_raises_no_alert(create_client):
    user = UserFactory()
    client = create_client(user)
    client.put("/me/notification-settings", {"muted_alerts": ["bids"], "muted_messages": []})

    create_notification(user)

    assert get_summary(client) == {"unread_count": 1, "alerts": []}


def test_staff_work_cannot_be_muted(create_client):
    body = {"muted_alerts": [], "muted_messages": ["staff"]}

    assert create_client(UserFactory()).put("/me/notification-settings", body).status_code == 400
