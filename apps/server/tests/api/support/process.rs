use std::process::{ExitStatus, Stdio};

use nix::sys::signal::{Signal, kill};
use nix::unistd::Pid;
use serde_json::Value;
use tokio::io::{AsyncBufReadExt, AsyncReadExt, BufReader};
use tokio::process::{Child, Command};
use tokio::task::JoinHandle;

pub struct ServerProcess {
    pub url: String,
    child: Child,
    log_reader: JoinHandle<String>,
}

pub struct ServerExit {
    pub status: ExitStatus,
    pub log: String,
}

impl ServerProcess {
    /// Runs `command`, and reads the server's address from its log.
    pub async fn start(command: &mut Command) -> Self {
        let mut child = command.stdout(Stdio::piped()).spawn().unwrap();
        let mut stdout = BufReader::new(child.stdout.take().unwrap());
        let mut log = String::new();
        let url = loop {
            let byte_count = stdout.read_line(&mut log).await.unwrap();
            assert!(byte_count > 0, "server exited before listening: {log}");
            let entry: Value = serde_json::from_str(log.lines().last().unwrap()).unwrap();
            if let Some(address) = entry["fields"]["address"].as_str() {
                break format!("http://{address}");
            }
        };
        let log_reader = tokio::spawn(async move {
            stdout.read_to_string(&mut log).await.unwrap();
            log
        });
        Self {
            url,
            child,
            log_reader,
        }
    }

    pub fn get_pid(&self) -> u32 {
        self.child.id().expect("server has exited")
    }

    /// Sends SIGKILL and waits for the exit.
    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    /// Sends SIGTERM and waits for the exit.
    pub async fn terminate(&mut self) -> ServerExit {
        kill(Pid::from_raw(self.get_pid().cast_signed()), Signal::SIGTERM).unwrap();
        ServerExit {
            status: self.child.wait().await.unwrap(),
            log: (&mut self.log_reader).await.unwrap(),
        }
    }
}
