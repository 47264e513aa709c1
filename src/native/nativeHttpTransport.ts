import EventSource from 'react-native-sse';

import type { HttpRequest, HttpResponse, HttpTransport } from '../services/httpTransport';

/**
 * react-native-sse has no event for the end of a response: it calls `open` again to reconnect.
 * This subclass closes instead, so a request is sent once and `close` marks the end.
 */
class SingleResponseEventSource extends EventSource {
  private hasOpened = false;

  override open(): void {
    if (this.hasOpened) {
      this.close();
      return;
    }
    this.hasOpened = true;
    super.open();
  }
}

function streamEvents(
  url: string,
  { method, headers, body, signal }: HttpRequest,
  onData: (data: string) => void,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const source = new SingleResponseEventSource(url, {
      method,
      headers,
      body,
      timeoutBeforeConnection: 0,
      pollingInterval: 1,
      lineEndingCharacter: '\n',
    });
    const fail = (reason: string): void => {
      reject(new Error(`The event stream failed: ${reason}.`));
      source.close();
    };
    let response: HttpResponse = { status: 200, body: '' };

    source.addEventListener('message', event => {
      try {
        onData(event.data ?? '');
      } catch {
        // An exception that escapes from an XMLHttpRequest callback ends a release build.
        fail('unreadable event');
      }
    });
    source.addEventListener('close', () => resolve(response));
    source.addEventListener('error', event => {
      if (event.type === 'error' && event.xhrStatus >= 400) {
        // The event repeats as the error body arrives; the last one holds all of it.
        response = { status: event.xhrStatus, body: event.message };
      } else {
        fail(event.type);
      }
    });
    signal.addEventListener('abort', () => fail('aborted'));
  });
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export function sendFormData(
  url: string,
  { method, headers, signal }: HttpRequest,
  formData: FormData,
  onProgress: (fraction: number) => void,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = event => onProgress(event.loaded / event.total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The upload failed: network error.'));
    request.ontimeout = () => reject(new Error('The upload failed: timeout.'));
    request.onabort = () => reject(new Error('The upload failed: aborted.'));
    signal.addEventListener('abort', () => request.abort());
    request.send(formData);
  });
}

export function createHttpTransport(baseUrl: string): HttpTransport {
  return {
    async send({ path, ...init }) {
      const response = await fetch(baseUrl + path, init);
      return { status: response.status, body: await response.text() };
    },

    stream: (request, onData) => streamEvents(baseUrl + request.path, request, onData),

    upload(request, { fields, files }, onProgress) {
      const formData = new FormData();
      // React Native's FormData streams a `{uri, name, type}` part from disk; the DOM type lacks it.
      Object.entries({ ...fields, ...files }).forEach(([name, part]) =>
        formData.append(name, part as string),
      );
      return sendFormData(baseUrl + request.path, request, formData, onProgress);
    },
  };
}
