import { createHttpTransport } from './nativeHttpTransport';

/** The part of XMLHttpRequest that react-native-sse and the upload use. */
class FakeXmlHttpRequest {
  static readonly LOADING = 3;
  static readonly DONE = 4;
  static instances: FakeXmlHttpRequest[] = [];

  readyState = 0;
  status = 0;
  responseText = '';
  upload: { onprogress?: (event: { loaded: number; total: number }) => void } = {};
  onreadystatechange?: () => void;
  onload?: () => void;
  onerror?: () => void;
  open = jest.fn();
  setRequestHeader = jest.fn();
  send = jest.fn();
  abort = jest.fn();

  constructor() {
    FakeXmlHttpRequest.instances.push(this);
  }

  receive(status: number, text: string, readyState = FakeXmlHttpRequest.LOADING) {
    Object.assign(this, { status, readyState, responseText: this.responseText + text });
    this.onreadystatechange?.();
  }

  finish(status: number, text = '') {
    this.receive(status, text, FakeXmlHttpRequest.DONE);
    this.onload?.();
    jest.advanceTimersByTime(60_000);
  }
}

const transport = createHttpTransport('https://api.example.com');
const createRequest = (signal = new AbortController().signal) => ({
  method: 'POST',
  path: '/chat',
  headers: { Authorization: 'Bearer token' },
  body: '{}',
  signal,
});

function startStream(signal?: AbortSignal) {
  const onData = jest.fn();
  const response = transport.stream(createRequest(signal), onData);
  jest.advanceTimersByTime(0);
  return { onData, response, xhr: FakeXmlHttpRequest.instances[0]! };
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeXmlHttpRequest.instances = [];
  Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest });
});

it('returns the status and the text of a response', async () => {
  const fetch = jest
    .spyOn(globalThis, 'fetch')
    .mockResolvedValue({ status: 404, text: async () => 'Missing' } as Response);
  expect(await transport.send(createRequest())).toEqual({ status: 404, body: 'Missing' });
  expect(fetch).toHaveBeenCalledWith(
    'https://api.example.com/chat',
    expect.objectContaining({ body: '{}' }),
  );
});

it('delivers an event that is split across chunks', () => {
  const { onData, xhr } = startStream();
  xhr.receive(200, 'data: {"text":');
  xhr.receive(200, '"שלום"}\n\n');
  expect(onData.mock.calls).toEqual([['{"text":"שלום"}']]);
});

it('resolves at the end of a stream and does not reconnect', async () => {
  const { response, xhr } = startStream();
  xhr.finish(200, 'data: 1\n\n');
  await expect(response).resolves.toMatchObject({ status: 200 });
  expect(FakeXmlHttpRequest.instances).toHaveLength(1);
});

it('returns the whole error body of a refused stream', async () => {
  const { response, xhr } = startStream();
  xhr.receive(401, '{"code":');
  xhr.finish(401, '"invalid_access_token"}');
  await expect(response).resolves.toEqual({ status: 401, body: '{"code":"invalid_access_token"}' });
});

it('rejects when the connection fails during a stream', async () => {
  const { response, xhr } = startStream();
  xhr.receive(200, 'data: 1\n\n');
  xhr.receive(200, '', FakeXmlHttpRequest.DONE);
  xhr.onerror?.();
  await expect(response).rejects.toThrow('failed');
});

it('rejects when an event cannot be processed', async () => {
  const { onData, response, xhr } = startStream();
  onData.mockImplementation(JSON.parse);
  xhr.receive(200, 'data: <html>\n\n');
  await expect(response).rejects.toThrow('unreadable event');
});

it('closes the connection when a stream is aborted', async () => {
  const controller = new AbortController();
  const { response, xhr } = startStream(controller.signal);
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
  expect(xhr.abort).toHaveBeenCalled();
});

it('uploads the fields before the file and reports progress', async () => {
  const append = jest.spyOn(FormData.prototype, 'append').mockReturnValue();
  const audio = { uri: 'file:///audio.m4a', name: 'audio.m4a', type: 'audio/mp4' };
  const onProgress = jest.fn();
  const response = transport.upload(
    createRequest(),
    { fields: { mode: 'transcribe' }, files: { audio } },
    onProgress,
  );
  const xhr = FakeXmlHttpRequest.instances[0]!;
  xhr.upload.onprogress?.({ loaded: 1, total: 4 });
  xhr.finish(202, '{}');

  await expect(response).resolves.toEqual({ status: 202, body: '{}' });
  expect(append.mock.calls).toEqual([
    ['mode', 'transcribe'],
    ['audio', audio],
  ]);
  expect(onProgress).toHaveBeenCalledWith(0.25);
});
