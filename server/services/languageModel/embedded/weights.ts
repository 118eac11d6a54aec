import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

const HUGGING_FACE_NAME = /^(?:hf:)?(\w[\w.-]*\/[\w.-]+(?::\w+|\/[\w./-]+\.gguf)?)$/;

/** `owner/repository`, then perhaps `:QUANTISATION` or `/file.gguf`. Nothing for a file's path. */
export function huggingFaceName(source: string): string | undefined {
  if (existsSync(source) || /^[^/]+\/[^/]+\.gguf$/.test(source)) return undefined;
  return HUGGING_FACE_NAME.exec(source)?.[1];
}

/** The path of the weights, downloaded first if need be. An interrupted download resumes. */
export async function findWeights(
  source: string,
  folder: string,
  onProgress: (status: { totalSize: number; downloadedSize: number }) => void,
): Promise<string> {
  const { resolveModelFile } = await import('node-llama-cpp');
  const name = huggingFaceName(source);
  return resolveModelFile(name ? `hf:${name}` : resolve(source), {
    directory: folder,
    cli: false,
    deleteTempFileOnCancel: false,
    onProgress,
  });
}
