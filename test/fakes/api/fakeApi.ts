import type {
  HttpRequest,
  HttpResponse,
  HttpTransport,
  UploadForm,
} from '../../../src/services/httpTransport';
import { HttpError, type FakeRequest, type Handler, type Handlers, type Route } from './types';

type Respond = () => Promise<HttpResponse>;
type Fault = (respond: Respond) => Promise<HttpResponse>;

interface FaultOptions {
  /** The number of requests to affect; all of them by default. */
  times?: number;
}

interface FakeApiOptions {
  isOnline: () => boolean;
  /** Throws an `HttpError` when the request lacks a token that its route needs. */
  authenticate: (request: FakeRequest) => void;
}

const createErrorResponse = ({ status, code, message }: HttpError): HttpResponse => ({
  status,
  body: JSON.stringify({ code, message }),
});

function matchRoute(route: string, methodAndPath: string): Record<string, string> | null {
  const match = new RegExp(`^${route.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(methodAndPath);
  return match && { ...match.groups };
}

/** The server in memory. It routes requests to typed handlers, and delays, drops or refuses them. */
export class FakeApi implements HttpTransport {
  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<Route, (request: FakeRequest) => unknown>();
  private readonly faults = new Map<Route, { fault: Fault; remainingCount: number }>();

  constructor(private readonly options: FakeApiOptions) {}

  /** Adds handlers, or replaces those of the same routes. */
  addHandlers(handlers: Handlers): void {
    for (const [route, handler] of Object.entries(handlers)) {
      this.handlers.set(route as Route, handler as (request: FakeRequest) => unknown);
    }
  }

  getRequests<Requested extends Route>(route: Requested): Parameters<Handler<Requested>>[0][] {
    return this.requests.filter(request => request.route === route) as never;
  }

  /** Holds the route's requests until the returned function is called. */
  delay(route: Route, options?: FaultOptions): () => void {
    let release!: () => void;
    const released = new Promise<void>(resolve => (release = resolve));
    this.addFault(route, respond => released.then(respond), options);
    return release;
  }

  /** Fails the connection before the handler runs. */
  drop(route: Route, options?: FaultOptions): void {
    this.addFault(route, () => Promise.reject(new Error('The request was dropped.')), options);
  }

  /** Runs the handler and then fails the connection. */
  dropResponse(route: Route, options?: FaultOptions): void {
    const fault: Fault = async respond => {
      await respond();
      throw new Error('The response was dropped.');
    };
    this.addFault(route, fault, options);
  }

  refuse(
    route: Route,
    { status = 400, code = 'refused', message = 'The request was refused.', times = Infinity } = {},
  ): void {
    this.respondWith(route, createErrorResponse(new HttpError(status, code, message)), { times });
  }

  /** Responds with an arbitrary body, as a proxy or a captive portal does. */
  respondWith(route: Route, response: HttpResponse, options?: FaultOptions): void {
    this.addFault(route, async () => response, options);
  }

  /** Ends the route's delay, drop or refusal for later requests. */
  restore(route: Route): void {
    this.faults.delete(route);
  }

  send(request: HttpRequest): Promise<HttpResponse> {
    return this.receive(request, () => undefined);
  }

  stream(request: HttpRequest, onData: (data: string) => void): Promise<HttpResponse> {
    return this.receive(request, onData);
  }

  upload(
    request: HttpRequest,
    form: UploadForm,
    onProgress: (fraction: number) => void,
  ): Promise<HttpResponse> {
    onProgress(0.5);
    return this.receive(request, () => undefined, form);
  }

  private addFault(route: Route, fault: Fault, { times = Infinity }: FaultOptions = {}): void {
    this.faults.set(route, { fault, remainingCount: times });
  }

  private async receive(
    { method, path, headers, body, signal }: HttpRequest,
    onData: (data: string) => void,
    form?: UploadForm,
  ): Promise<HttpResponse> {
    if (!this.options.isOnline()) {
      throw new Error('The device is offline.');
    }
    const [pathname, queryString] = path.split('?');
    const methodAndPath = `${method} ${pathname}`;
    const routes = [...this.handlers.keys()];
    const route =
      routes.find(candidate => candidate === methodAndPath) ??
      routes.find(candidate => matchRoute(candidate, methodAndPath));
    if (!route) {
      return createErrorResponse(
        new HttpError(404, 'not_found', `No handler for ${methodAndPath}.`),
      );
    }
    const request: FakeRequest = {
      route,
      headers,
      params: matchRoute(route, methodAndPath) ?? {},
      query: Object.fromEntries(new URLSearchParams(queryString)),
      body: body && JSON.parse(body),
      form,
      emit: event => !signal.aborted && onData(JSON.stringify(event)),
    };
    this.requests.push(request);

    const respond: Respond = () => this.runHandler(request);
    const activeFault = this.faults.get(route);
    const isFaulty = activeFault !== undefined && activeFault.remainingCount-- > 0;
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The request was aborted.')));
      (isFaulty ? activeFault.fault(respond) : respond()).then(resolve, reject);
    });
  }

  private async runHandler(request: FakeRequest): Promise<HttpResponse> {
    try {
      this.options.authenticate(request);
      const data = await this.handlers.get(request.route)?.(request);
      return data === undefined
        ? { status: 204, body: '' }
        : { status: 200, body: JSON.stringify(data) };
    } catch (error) {
      if (error instanceof HttpError) {
        return createErrorResponse(error);
      }
      throw error;
    }
  }
}
