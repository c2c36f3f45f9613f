import { File, Paths } from 'expo-file-system';
import type { FileBody } from '../network';
import { deviceFiles } from './files';

/** The system's upload tasks send whole files, so a resumed upload needs a file of its own. */
async function copyFileTail(file: File, offset: number): Promise<File> {
  const tail = new File(Paths.cache, `${file.name}.from-${offset}`);
  tail.create({ overwrite: true });
  tail.write(await deviceFiles.readBytes(file.uri, { offset, length: file.size - offset }));
  return tail;
}

export async function sendFile(
  request: Request,
  { uri, offset, onProgress }: FileBody,
  signal: AbortSignal,
): Promise<Response> {
  const tail = offset > 0 ? await copyFileTail(new File(uri), offset) : null;
  try {
    const { body, status, headers } = await (tail ?? new File(uri)).upload(request.url, {
      httpMethod: 'PATCH',
      headers: Object.fromEntries(request.headers),
      sessionType: 'background',
      onProgress: ({ bytesSent }) => onProgress(bytesSent),
      signal,
    });
    return new Response(body || null, { status, headers });
  } finally {
    if (tail?.exists) tail.delete();
  }
}
