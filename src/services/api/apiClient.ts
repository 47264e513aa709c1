import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type MaybeOptionalInit,
  type MethodResponse,
} from 'openapi-fetch';

import type { HttpResponse, HttpTransport, UploadForm } from '../httpTransport';
import { parseJsonBody } from './apiError';
import { JSON_HEADERS, type RequestOptions, type RequestSender } from './requestSender';
import type { components, paths } from './schema.generated';

export type Schemas = components['schemas'];
export type ApiMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type ApiPath<Method extends ApiMethod> = ClientPathsWithMethod<Client<paths>, Method>;
export type ApiResponse<Method extends ApiMethod, Path extends ApiPath<Method>> = MethodResponse<
  Client<paths>,
  Method,
  Path
>;

type InitArguments<Init> = undefined extends Init
  ? [init?: NonNullable<Init> & RequestOptions]
  : [init: Init & RequestOptions];

type JsonCall<Method extends ApiMethod> = <Path extends ApiPath<Method>>(
  path: Path,
  ...init: InitArguments<MaybeOptionalInit<paths[Path], Method>>
) => Promise<ApiResponse<Method, Path>>;

interface StreamOptions<StreamEvent> extends RequestOptions {
  body: unknown;
  onEvent: (event: StreamEvent) => void;
}

interface UploadOptions extends RequestOptions, UploadForm {
  onProgress?: (fraction: number) => void;
}

/** Each call resolves to the response's data and rejects with an `ApiError`. */
export type ApiClient = { [Method in ApiMethod]: JsonCall<Method> } & {
  /** Posts `body`, passes each event's JSON data to `onEvent`, and resolves when the stream ends. */
  stream<StreamEvent>(path: ApiPath<'post'>, options: StreamOptions<StreamEvent>): Promise<void>;
  upload<Path extends ApiPath<'post'>>(
    path: Path,
    options: UploadOptions,
  ): Promise<ApiResponse<'post', Path>>;
};

/** `Request` needs an absolute URL. The transport has the real address. */
const PLACEHOLDER_ORIGIN = 'https://api.invalid';

function parseData<Data>(response: HttpResponse): Data {
  return response.status === 204 ? (undefined as Data) : parseJsonBody(response);
}

export function createApiClient(sender: RequestSender, transport: HttpTransport): ApiClient {
  const client = createClient<paths>({ baseUrl: PLACEHOLDER_ORIGIN });

  function createJsonCall<Method extends ApiMethod>(method: Method): JsonCall<Method> {
    const call = async (path: string, init: RequestOptions = {}): Promise<unknown> => {
      const { signal, timeoutMs, omitToken, ...fetchOptions } = init;
      const sendRequest = async (request: Request): Promise<Response> => {
        const { status, body } = await sender.send({
          method: request.method,
          path: request.url.slice(PLACEHOLDER_ORIGIN.length),
          headers: Object.fromEntries(request.headers),
          body: (await request.text()) || undefined,
          signal,
          timeoutMs,
          omitToken,
        });
        return new Response(body || null, { status });
      };
      // `JsonCall` has checked the path and the options; TypeScript cannot relate them generically.
      const options = { ...fetchOptions, fetch: sendRequest, parseAs: 'text' };
      const { data, response } = await client.request(method, path as never, options as never);
      return parseData({ status: response.status, body: data as unknown as string });
    };
    return call as JsonCall<Method>;
  }

  return {
    get: createJsonCall('get'),
    post: createJsonCall('post'),
    put: createJsonCall('put'),
    patch: createJsonCall('patch'),
    delete: createJsonCall('delete'),

    async stream(path, { body, onEvent, ...options }) {
      await sender.send(
        { method: 'POST', path, headers: JSON_HEADERS, body: JSON.stringify(body), ...options },
        (request, restartTimeout) =>
          transport.stream(request, data => {
            restartTimeout();
            onEvent(JSON.parse(data));
          }),
      );
    },

    async upload(path, { files, fields, onProgress, ...options }) {
      const response = await sender.send(
        { method: 'POST', path, headers: {}, ...options },
        (request, restartTimeout) =>
          transport.upload(request, { files, fields }, fraction => {
            restartTimeout();
            onProgress?.(fraction);
          }),
      );
      return parseData(response);
    },
  };
}
