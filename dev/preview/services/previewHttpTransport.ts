import { createHttpTransport, sendFormData } from '../../../src/native/nativeHttpTransport';
import type { HttpResponse, HttpTransport, UploadForm } from '../../../src/services/httpTransport';
import type { Network } from '../../../src/services/network';

/** A browser uploads a Blob, where a phone uploads from a URI. */
async function createFormData({ fields, files }: UploadForm): Promise<FormData> {
  const formData = new FormData();
  Object.entries(fields).forEach(([name, value]) => formData.append(name, value));
  for (const [name, file] of Object.entries(files)) {
    const content = await (await fetch(file.uri)).blob();
    formData.append(name, new File([content], file.name, { type: file.type }));
  }
  return formData;
}

/** The phone's transport, which fails while the simulated network is offline. */
export function createPreviewHttpTransport(baseUrl: string, network: Network): HttpTransport {
  const transport = createHttpTransport(baseUrl);
  const runOnline = (exchange: () => Promise<HttpResponse>) =>
    network.isOnline()
      ? exchange()
      : Promise.reject(new Error('The simulated network is offline.'));

  return {
    send: request => runOnline(() => transport.send(request)),
    stream: (request, onData) => runOnline(() => transport.stream(request, onData)),
    upload: (request, form, onProgress) =>
      runOnline(async () =>
        sendFormData(baseUrl + request.path, request, await createFormData(form), onProgress),
      ),
  };
}
