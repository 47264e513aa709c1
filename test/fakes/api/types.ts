import type { ApiMethod, ApiPath, ApiResponse } from '../../../src/services/api/apiClient';
import type { paths } from '../../../src/services/api/schema.generated';
import type { UploadForm } from '../../../src/services/httpTransport';

/** A method and an OpenAPI path, such as `GET /profile`. */
export type Route = { [Method in ApiMethod]: `${Uppercase<Method>} ${ApiPath<Method>}` }[ApiMethod];

type JsonBody<Operation> = Operation extends {
  requestBody?: { content: { 'application/json': infer Body } };
}
  ? Body
  : undefined;

export interface FakeRequest<Body = unknown> {
  route: Route;
  headers: Record<string, string>;
  /** Path parameters by their name in the route. */
  params: Record<string, string>;
  query: Record<string, string>;
  body: Body;
  /** Set for an upload. */
  form?: UploadForm;
  /** Sends one server-sent event. */
  emit: (event: unknown) => void;
}

/** An empty response and an event stream have no data to return. */
type HandlerResult<Data> = [Data] extends [never]
  ? void
  : keyof Data extends never
    ? unknown
    : Data;

export type Handler<HandledRoute extends Route> = HandledRoute extends `${infer Verb} ${infer Path}`
  ? Lowercase<Verb> extends infer Method extends ApiMethod
    ? Path extends ApiPath<Method> & keyof paths
      ? (
          request: FakeRequest<JsonBody<paths[Path][Method]>>,
        ) =>
          | HandlerResult<ApiResponse<Method, Path>>
          | Promise<HandlerResult<ApiResponse<Method, Path>>>
      : never
    : never
  : never;

export type Handlers = { [HandledRoute in Route]?: Handler<HandledRoute> };

/** A handler throws this to respond with the API's error body. */
export class HttpError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}
