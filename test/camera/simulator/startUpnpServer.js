import dgram from 'node:dgram';
import {once} from 'node:events';
import http from 'node:http';

const SERVICE_TYPES = {
  canon: 'urn:schemas-canon-com:service:ICPO-WFTEOSSystemService:1',
  sony: 'urn:schemas-sony-com:service:DigitalImaging:1',
};

/** Answers SSDP searches for `brand` and serves its description, on free loopback ports. */
export const startUpnpServer = async (
  brand,
  {requiresSsh = false, onDescriptionRead} = {},
) => {
  const requestLog = [];
  const ssdpSocket = dgram.createSocket('udp4');
  ssdpSocket.on('message', (message, {address, port}) => {
    if (message.includes(`ST: ${SERVICE_TYPES[brand]}\r\n`)) {
      requestLog.push('M-SEARCH');
      const reply = `HTTP/1.1 200 OK\r\nST: ${SERVICE_TYPES[brand]}\r\n\r\n`;
      ssdpSocket.send(reply, port, address);
    }
  });
  const httpServer = http.createServer((request, response) => {
    requestLog.push(`GET ${request.url}`);
    onDescriptionRead?.();
    const sshSupport = requiresSsh ? 'Enable' : 'Disable';
    response.end(`<root><X_SSH_Support>${sshSupport}</X_SSH_Support></root>`);
  });
  await Promise.all([
    once(ssdpSocket.bind(0, '127.0.0.1'), 'listening'),
    once(httpServer.listen(0, '127.0.0.1'), 'listening'),
  ]);
  return {
    requestLog,
    ssdpPort: ssdpSocket.address().port,
    httpPort: httpServer.address().port,
    close: () => {
      ssdpSocket.close();
      httpServer.close();
      httpServer.closeAllConnections();
    },
  };
};
