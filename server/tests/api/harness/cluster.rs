use std::net::TcpListener;
use std::os::unix::fs::{MetadataExt, chown};
use std::os::unix::process::CommandExt;
use std::path::{Path, PathBuf};
use std::process::Command;

use tempfile::TempDir;

/// PostgreSQL refuses to run as root, so root runs it as this user, which every Unix has.
const UNPRIVILEGED_USER: &str = "nobody";

/// A PostgreSQL cluster of the test's own, which it may stop. It is removed with this value.
pub struct TestCluster {
    pub url: String,
    port: u16,
    directory: TempDir,
    user_id: Option<u32>,
}

/// Distributions keep `initdb` and `pg_ctl` out of `PATH`, in the directory that `pg_config` names.
pub fn find_postgres_program(name: &str) -> PathBuf {
    Path::new(&run_command(Command::new("pg_config").arg("--bindir"))).join(name)
}

impl TestCluster {
    pub fn create() -> Self {
        // The default temporary directory may be closed to the unprivileged user.
        let directory = TempDir::new_in("/tmp").unwrap();
        let is_root = directory.path().metadata().unwrap().uid() == 0;
        let user_id = is_root.then(|| {
            run_command(Command::new("id").args(["-u", UNPRIVILEGED_USER]))
                .parse()
                .unwrap()
        });
        chown(&directory, user_id, None).unwrap();
        let port = TcpListener::bind("127.0.0.1:0")
            .unwrap()
            .local_addr()
            .unwrap()
            .port();
        let cluster = Self {
            url: format!("postgres://postgres@127.0.0.1:{port}/postgres"),
            port,
            directory,
            user_id,
        };
        let options = [
            "--username=postgres",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-locale",
            "--no-sync",
        ];
        run_command(cluster.build_command("initdb").args(options));
        cluster.start();
        cluster
    }

    pub fn start(&self) {
        let settings = format!(
            "-p {} -c listen_addresses=127.0.0.1 -c unix_socket_directories= -c fsync=off",
            self.port
        );
        run_command(self.build_command("pg_ctl").args([
            "start",
            "--log=log",
            "--options",
            &settings,
        ]));
    }

    pub fn stop(&self) {
        run_command(self.build_command("pg_ctl").args(["stop", "--mode=fast"]));
    }

    fn build_command(&self, program: &str) -> Command {
        let mut command = Command::new(find_postgres_program(program));
        command.current_dir(&self.directory).env("PGDATA", "data");
        if let Some(user_id) = self.user_id {
            command.uid(user_id);
        }
        command
    }
}

impl Drop for TestCluster {
    fn drop(&mut self) {
        // It fails, harmlessly, if the test left the cluster stopped.
        self.build_command("pg_ctl")
            .args(["stop", "--mode=immediate"])
            .output()
            .ok();
    }
}

fn run_command(command: &mut Command) -> String {
    let output = command
        .output()
        .unwrap_or_else(|error| panic!("cannot run {command:?}: {error}"));
    assert!(
        output.status.success(),
        "{command:?} failed: {}",
        String::from_utf8_lossy(&output.stderr)
    );
    String::from_utf8(output.stdout).unwrap().trim().to_owned()
}
