use uuid::Uuid;

use crate::error::{ApiError, ApiResult};

/// Revisions compare only within one sync epoch and one account, so a cursor names both.
pub struct CursorScope {
    pub sync_epoch: Uuid,
    pub account_id: Uuid,
}

impl CursorScope {
    pub fn encode_cursor(&self, revision: i64) -> String {
        format!("{}.{revision}", self.format_prefix())
    }

    /// Returns the revision after which the download continues: 0 for a cursor of another scope.
    pub fn decode_cursor(&self, cursor: &str) -> ApiResult<i64> {
        let (prefix, revision) = cursor
            .rsplit_once('.')
            .and_then(|(prefix, revision)| Some((prefix, revision.parse().ok()?)))
            .ok_or_else(|| ApiError::invalid("cursor", "must be the nextCursor of a page"))?;
        Ok(if prefix == self.format_prefix() {
            revision
        } else {
            0
        })
    }

    fn format_prefix(&self) -> String {
        format!("{}.{}", self.sync_epoch.simple(), self.account_id.simple())
    }
}
