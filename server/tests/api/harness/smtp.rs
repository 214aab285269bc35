use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

/// A minimal SMTP server on a loopback port. It runs until the test's runtime ends.
#[derive(Clone)]
pub struct SmtpInbox {
    /// The value for `SMTP_URL`.
    pub url: String,
    messages: Arc<Mutex<Vec<ReceivedMail>>>,
    is_refusing: Arc<AtomicBool>,
}

#[derive(Clone, Default)]
pub struct ReceivedMail {
    pub recipients: Vec<String>,
    /// The headers and the body as they were sent.
    pub lines: Vec<String>,
}

impl ReceivedMail {
    pub fn get_code(&self) -> String {
        let is_code = |line: &&String| line.len() == 6 && line.parse::<u32>().is_ok();
        let code = self.lines.iter().find(is_code);
        code.expect("the message has no code").clone()
    }
}

impl SmtpInbox {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let inbox = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            messages: Arc::default(),
            is_refusing: Arc::default(),
        };
        let server = inbox.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(server.clone().serve_connection(stream));
            }
        });
        inbox
    }

    /// While refusing, it answers each recipient with a 550 that quotes the address.
    pub fn set_refusing(&self, is_refusing: bool) {
        self.is_refusing.store(is_refusing, Ordering::SeqCst);
    }

    pub fn count_messages(&self) -> usize {
        self.messages.lock().unwrap().len()
    }

    pub fn get_last_message(&self) -> ReceivedMail {
        let messages = self.messages.lock().unwrap();
        messages.last().expect("no message arrived").clone()
    }

    async fn serve_connection(self, stream: TcpStream) -> std::io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        let mut mail = ReceivedMail::default();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            let mut reply = "250 OK\r\n".to_owned();
            if let Some(recipient) = command.strip_prefix("RCPT TO:") {
                if self.is_refusing.load(Ordering::SeqCst) {
                    reply = format!("550 {recipient} is unknown\r\n");
                } else {
                    mail.recipients
                        .push(recipient.trim_matches(['<', '>']).to_owned());
                }
            } else if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    mail.lines.push(line);
                }
                self.messages
                    .lock()
                    .unwrap()
                    .push(std::mem::take(&mut mail));
            }
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}
