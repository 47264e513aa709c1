export interface HttpRequest {
  method: string;
  /** Path and query string, relative to the API address. */
  path: string;
  headers: Record<string, string>;
  body?: string;
  signal: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface UploadFile {
  uri: string;
  name: string;
  /** MIME type. */
  type: string;
}

export interface UploadForm {
  files: Record<string, UploadFile>;
  fields: Record<string, string>;
}

/** Each method resolves for any HTTP status, and rejects on a network failure or an abort. */
export interface HttpTransport {
  send(request: HttpRequest): Promise<HttpResponse>;
  /** Passes the data of each server-sent event to `onData`, and resolves when the response ends. */
  stream(request: HttpRequest, onData: (data: string) => void): Promise<HttpResponse>;
  /** Sends `form` as multipart data. `onProgress` receives the sent fraction, from 0 to 1. */
  upload(
    request: HttpRequest,
    form: UploadForm,
    onProgress: (fraction: number) => void,
  ): Promise<HttpResponse>;
}
