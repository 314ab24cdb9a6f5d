import {once} from 'node:events';
import net from 'node:net';

/**
 * The network service and the link it describes: a TCP proxy to the API that
 * drops every connection while offline, as airplane mode does.
 */
export class FakeNetwork {
  online = true;
  wifi = true;
  listeners = new Set();
  sockets = new Set();

  /** Starts proxying to `apiUrl` and resolves to the URL for the app. */
  async start(apiUrl) {
    const {hostname, port} = new URL(apiUrl);
    this.server = net.createServer(socket => {
      if (!this.online) {
        socket.destroy();
        return;
      }
      const upstream = net.connect(Number(port), hostname);
      this.forward(socket, upstream);
      this.forward(upstream, socket);
    });
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${this.server.address().port}`;
  }

  forward(source, destination) {
    this.sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => this.sockets.delete(source));
    source.pipe(destination);
  }

  dropConnections() {
    this.sockets.forEach(socket => socket.destroy());
  }

  stop() {
    this.server.close();
    this.dropConnections();
  }

  setOnline(isOnline) {
    this.online = isOnline;
    if (!isOnline) {
      this.dropConnections();
    }
    this.listeners.forEach(listener => listener(isOnline));
  }

  setWifi(isWifi) {
    this.wifi = isWifi;
    this.setOnline(this.online);
  }

  isOnline = () => this.online;

  isWifi = () => this.wifi;

  subscribe = listener => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  refresh = async () => {};
}
