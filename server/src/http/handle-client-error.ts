import { maxHeaderSize, STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';
import { ApiError } from './api-error.ts';

function toApiError(parserCode: string): ApiError {
  return parserCode === 'HPE_HEADER_OVERFLOW'
    ? new ApiError(431, 'invalid_request', `The URL and headers exceed ${maxHeaderSize} bytes.`)
    : new ApiError(400, 'invalid_request', 'The request is not valid HTTP.');
}

/** Responds to a request that Node's parser refuses, to which Node would send no error code. */
export function handleClientError({ code }: NodeJS.ErrnoException, socket: Duplex): void {
  if (code?.startsWith('HPE_') && socket.writable) {
    const { status, body } = toApiError(code);
    const json = JSON.stringify(body);
    const head = [
      `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
      'Connection: close',
      'Content-Type: application/json',
      `Content-Length: ${json.length}`,
    ];
    socket.write([...head, '', json].join('\r\n'));
  }
  socket.destroy();
}
