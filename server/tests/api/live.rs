mod cache;
mod reads;
mod sockets;
