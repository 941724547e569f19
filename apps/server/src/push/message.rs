//! The notification that the assistant sees.

use uuid::Uuid;

use crate::store::pushes::ClaimedPush;

pub struct PushMessage {
    pub push_token: String,
    pub alert_id: Uuid,
    pub title: String,
    pub body: String,
}

/// Returns `None` if `push` has no push token.
pub(super) fn build_message(push: &ClaimedPush) -> Option<PushMessage> {
    let (title, body) = if push.is_test {
        format_test_alert(push)
    } else {
        format_missed_call(push)
    };
    Some(PushMessage {
        push_token: push.push_token.clone()?,
        alert_id: push.alert_id,
        title,
        body,
    })
}

fn format_test_alert(push: &ClaimedPush) -> (String, String) {
    let title = match push.owner_label.trim() {
        "" => "Test alert".to_owned(),
        owner => format!("Test alert from {owner}"),
    };
    (
        title,
        "It works. Missed calls will show up here.".to_owned(),
    )
}

fn format_missed_call(push: &ClaimedPush) -> (String, String) {
    let name = push
        .name
        .as_deref()
        .map(str::trim)
        .filter(|name| !name.is_empty());
    let title = match name.or(push.number.as_deref()) {
        Some(caller) => format!("Missed call from {caller}"),
        None => "Missed call".to_owned(),
    };
    let body = match push.owner_label.trim() {
        "" => "Tap to call or text back.".to_owned(),
        owner => format!("{owner} couldn't answer. Tap to call or text back."),
    };
    (title, body)
}
