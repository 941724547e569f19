use reqwest::Url;
use sqlx::migrate::MigrateDatabase;
use sqlx::{AssertSqlSafe, Connection, Executor, PgConnection, Postgres};
use uuid::Uuid;

use super::wait_until;

pub const QUEUED_PUSHES: &str = "alerts WHERE push_due_at IS NOT NULL";
const DEFAULT_SERVER_URL: &str = "postgres://localhost?sslmode=disable";

/// A temporary database on the PostgreSQL server in `DATABASE_URL`.
pub struct TestDatabase {
    pub url: String,
    name: String,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let name = format!("ringback_test_{}", Uuid::new_v4().simple());
        let url = build_database_url(&name);
        Postgres::create_database(&url)
            .await
            .expect("cannot create a database on the PostgreSQL server in DATABASE_URL");
        Self { url, name }
    }

    pub async fn execute(&self, sql: &str) {
        execute_sql(&self.url, sql).await;
    }

    /// Shadows `now()` with a clock that only `advance_clock` changes, so that no retry or lease
    /// becomes due by itself. Must precede the migrations, whose column defaults call `now()`.
    pub async fn freeze_clock(&self) {
        let sql = format!(
            "CREATE TABLE test_clock AS SELECT now() AS frozen_at;
            CREATE FUNCTION public.now() RETURNS timestamptz STABLE
                RETURN (SELECT frozen_at FROM test_clock);
            ALTER DATABASE {} SET search_path = public, pg_catalog",
            self.name
        );
        self.execute(&sql).await;
    }

    pub async fn advance_clock(&self, interval: &str) {
        let sql = format!("UPDATE test_clock SET frozen_at = frozen_at + interval '{interval}'");
        self.execute(&sql).await;
    }

    /// Counts the rows of `source`: a table name with an optional `WHERE` clause.
    pub async fn count_rows(&self, source: &str) -> i64 {
        let mut connection = PgConnection::connect(&self.url).await.unwrap();
        sqlx::query_scalar(AssertSqlSafe(format!("SELECT count(*) FROM {source}")))
            .fetch_one(&mut connection)
            .await
            .unwrap()
    }

    pub async fn wait_for_row_count(&self, source: &str, expected_count: i64) {
        let description = format!("{source} has {expected_count} rows");
        wait_until(&description, async || {
            self.count_rows(source).await == expected_count
        })
        .await;
    }

    pub async fn wait_for_empty_push_queue(&self) {
        self.wait_for_row_count(QUEUED_PUSHES, 0).await;
    }

    /// Waits until `push_count` pushes have their first retry scheduled. Needs a frozen clock.
    pub async fn wait_for_scheduled_retries(&self, push_count: i64) {
        let retries = "alerts WHERE push_due_at = now() + interval '5 seconds'";
        self.wait_for_row_count(retries, push_count).await;
    }

    /// Closes this database's connections and refuses new ones.
    pub async fn begin_outage(&self) {
        self.set_allow_connections(false).await;
        let sql = format!(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '{}'",
            self.name
        );
        execute_sql(&build_database_url("postgres"), &sql).await;
    }

    pub async fn end_outage(&self) {
        self.set_allow_connections(true).await;
    }

    async fn set_allow_connections(&self, is_allowed: bool) {
        let sql = format!(
            "ALTER DATABASE {} ALLOW_CONNECTIONS {is_allowed}",
            self.name
        );
        execute_sql(&build_database_url("postgres"), &sql).await;
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let sql = format!("DROP DATABASE {} WITH (FORCE)", self.name);
        // `drop` cannot await, and the test's thread already runs a runtime.
        std::thread::scope(|scope| {
            scope.spawn(|| {
                let runtime = tokio::runtime::Runtime::new().unwrap();
                runtime.block_on(execute_sql(&build_database_url("postgres"), &sql));
            });
        });
    }
}

fn build_database_url(database_name: &str) -> String {
    let server_url = std::env::var("DATABASE_URL").unwrap_or(DEFAULT_SERVER_URL.to_owned());
    let mut url = Url::parse(&server_url).expect("DATABASE_URL is not a URL");
    url.set_path(database_name);
    url.into()
}

async fn execute_sql(database_url: &str, sql: &str) {
    let mut connection = PgConnection::connect(database_url).await.unwrap();
    connection.execute(AssertSqlSafe(sql)).await.unwrap();
}
